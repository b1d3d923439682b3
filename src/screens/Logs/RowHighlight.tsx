import { useEffect } from 'react';
import { View } from 'react-native';
import { useSetHighlightedId } from '../../contexts/HighlightContext';
import { createThemedStyles } from '../../contexts/ThemeContext';

const DURATION_MS = 2500;

/** Marks the row of a just-saved measurement, and ends the highlight once it has been shown. */
export function RowHighlight() {
  const styles = useStyles();
  const setHighlightedId = useSetHighlightedId();

  useEffect(() => {
    const timer = setTimeout(() => setHighlightedId(undefined), DURATION_MS);
    return () => clearTimeout(timer);
  }, [setHighlightedId]);

  return <View testID="saved-marker" style={styles.highlight} />;
}

const useStyles = createThemedStyles((theme) => ({
  highlight: {
    position: 'absolute',
    inset: 0,
    borderLeftWidth: 4,
    borderLeftColor: theme.primary,
    backgroundColor: theme.tint,
  },
}));
