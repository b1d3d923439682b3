import { View } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import { RADII } from '../styles/tokens';
import { Icon, type IconName } from './Icon';

export function IconTile({ name }: { name: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={name} size={20} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.control,
    backgroundColor: theme.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
