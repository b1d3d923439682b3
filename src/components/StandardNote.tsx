import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { needsWho2007 } from '../growth/coverage';
import type { GrowthSeries } from '../growth/series';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { listSeriesStandardNotes } from '../text/standardText';
import { AppText } from './AppText';
import { Button } from './Button';

export function Who2007Button({ variant }: { variant: 'secondary' | 'plain' }) {
  const changeSettings = useChangeSettings();
  return (
    <Button
      label={t`Use WHO 2007`}
      variant={variant}
      isCompact
      onPress={() => changeSettings({ usesWho2007: true })}
    />
  );
}

/** Names the standards of a log and where they stop, and offers WHO 2007 where it would help. */
export function StandardNote({ series }: { series: GrowthSeries }) {
  const notes = listSeriesStandardNotes(series);
  if (notes.length === 0) return null;
  const offersWho2007 = Object.values(series.points).some((points) =>
    needsWho2007(points, series.context.standardChoice),
  );
  return (
    <View style={styles.note}>
      <AppText size="caption" color="softInk" align="center" style={styles.text}>
        {notes.join(' · ')}
      </AppText>
      {offersWho2007 && <Who2007Button variant="plain" />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  text: { flexShrink: 1 },
});
