import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Almanac } from '../../lib/astronomy/almanac';
import { formatClockTime, getUtcOffsetMinutes, roundToMinute } from '../../lib/astronomy/calendar';
import type { Direction, SkyEvent, Threshold } from '../../lib/astronomy/events';
import type { MoonNote, SunNote } from '../../lib/astronomy/notes';
import { formatUtcOffset, getDateTimeGroup } from '../../lib/time/dateTimeGroup';
import { iconSizes, spacing } from '../../theme';
import { Divider, Icon, type IconName, Row, Text, TextScaleLimit } from '../../ui';

type EventTableProps = { almanac: Almanac; events: SkyEvent[]; notes: (SunNote | MoonNote)[] };

const EVENT_ICONS: Record<Threshold, Record<Direction, IconName>> = {
  nautical: { rise: 'star-four-points-outline', set: 'star-four-points-outline' },
  civil: { rise: 'weather-sunset', set: 'weather-sunset' },
  sun: { rise: 'weather-sunset-up', set: 'weather-sunset-down' },
  moon: { rise: 'arrow-up', set: 'arrow-down' },
};

/** The time columns have a fixed width, so their text grows less than the names beside them. */
const MAX_TIME_SCALE = 1.15;
const COLUMN_GAP = 6;

function EventRow({ event, almanac }: { event: SkyEvent; almanac: Almanac }): ReactElement {
  const { t } = useTranslation('astronomy');
  const { threshold, direction } = event;
  const timeMs = roundToMinute(event.timeMs, almanac.span);
  const isTwilight = threshold === 'civil' || threshold === 'nautical';
  return (
    <Row accessible gap={COLUMN_GAP} style={styles.row}>
      <Icon
        name={EVENT_ICONS[threshold][direction]}
        size={iconSizes.medium}
        color={isTwilight ? 'textSecondary' : 'primary'}
      />
      <Text variant={isTwilight ? 'body' : 'bodyStrong'} maxFontSizeMultiplier={1.4} style={styles.name}>
        {t(`event.${threshold}.${direction}`)}
      </Text>
      <TextScaleLimit max={MAX_TIME_SCALE}>
        <View style={styles.localColumn}>
          <Text variant="coordinate">{formatClockTime(timeMs, almanac.zone)}</Text>
        </View>
        <View style={styles.zuluColumn}>
          <Text variant="coordinateSmall" color="textSecondary">{`${getDateTimeGroup(timeMs).dayAndTime}Z`}</Text>
        </View>
      </TextScaleLimit>
    </Row>
  );
}

/** A Zulu time includes its day of the month, which can differ from the local one. */
export function EventTable({ almanac, events, notes }: EventTableProps): ReactElement {
  const { t } = useTranslation('astronomy');
  // On the day that the clocks change, the times have two offsets.
  const offsetNames = new Set(events.map(({ timeMs }) => formatUtcOffset(getUtcOffsetMinutes(almanac.zone, timeMs))));
  return (
    <View>
      {events.length > 0 && (
        <TextScaleLimit max={MAX_TIME_SCALE}>
          <Row gap={COLUMN_GAP} style={styles.header}>
            <Text variant="label">{[...offsetNames].join(' → ')}</Text>
            <View style={styles.zuluColumn}>
              <Text variant="label">{t('zulu')}</Text>
            </View>
          </Row>
        </TextScaleLimit>
      )}
      {events.map((event) => (
        <Fragment key={`${event.threshold}${event.timeMs}`}>
          <Divider />
          <EventRow event={event} almanac={almanac} />
        </Fragment>
      ))}
      {notes.map((note, index) => (
        <Fragment key={note}>
          {events.length + index > 0 && <Divider />}
          <Row gap={COLUMN_GAP} style={styles.row}>
            <Icon name="information-outline" size={iconSizes.medium} color="primary" />
            <Text variant="bodyStrong" style={styles.name}>
              {t(`note.${note}`)}
            </Text>
          </Row>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'flex-end', paddingVertical: spacing.sm },
  row: { minHeight: 44, paddingVertical: spacing.xs },
  name: { flex: 1 },
  localColumn: { width: 54, alignItems: 'flex-end' },
  zuluColumn: { width: 62, alignItems: 'flex-end' },
});
