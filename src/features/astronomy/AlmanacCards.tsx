import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Almanac } from '../../lib/astronomy/almanac';
import { formatClockTime } from '../../lib/astronomy/calendar';
import { sortEvents } from '../../lib/astronomy/events';
import { listMoonNotes, listSunNotes } from '../../lib/astronomy/notes';
import { spacing } from '../../theme';
import { Card, Row, Text } from '../../ui';
import { DaylightCard } from './DaylightCard';
import { EventTable } from './EventTable';
import { MoonDisc } from './MoonDisc';

export function AlmanacCards({ almanac }: { almanac: Almanac }): ReactElement {
  const { t } = useTranslation('astronomy');
  const { crossings, moon, zone } = almanac;
  const sunEvents = sortEvents([...crossings.nautical.events, ...crossings.civil.events, ...crossings.sun.events]);
  const isMoonEverUp = crossings.moon.isAboveAtStart || crossings.moon.events.length > 0;

  return (
    <>
      <DaylightCard almanac={almanac} />
      <Card isPadded={false} style={styles.table}>
        <EventTable almanac={almanac} events={sunEvents} notes={listSunNotes(crossings)} />
      </Card>
      <Card isPadded={false} style={styles.table}>
        <Row isWrapping gap={spacing.lg} style={styles.moon}>
          <MoonDisc moon={moon} />
          <View accessible style={styles.moonText}>
            <Text variant="label">{t(`phase.${moon.phase}`)}</Text>
            <Text variant="readout">{t('illumination', { percent: Math.round(moon.illuminatedFraction * 100) })}</Text>
            {isMoonEverUp && (
              <Text variant="caption" color="textSecondary">
                {t('seenAt', { time: formatClockTime(moon.viewTimeMs, zone) })}
              </Text>
            )}
          </View>
        </Row>
        <EventTable almanac={almanac} events={crossings.moon.events} notes={listMoonNotes(crossings)} />
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('horizonHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  moon: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  moonText: { flexGrow: 1, flexBasis: 120, gap: 2 },
});
