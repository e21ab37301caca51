import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import { resolveFormatOptions } from '../../lib/coordinates';
import { limitPrecision, type Waypoint } from '../../lib/waypoints';
import { iconSizes, spacing } from '../../theme';
import { Card, Icon, Row, Text } from '../../ui';
import { FormatNotice, GridText, useCoordinateNames, useFormatOptions } from '../coordinates';
import { useSymbolName } from '../symbols/useSymbolName';
import { WaypointSymbol } from '../symbols/WaypointSymbol';
import { useTextActions } from '../textActions/useTextActions';
import { useWaypointText } from './useWaypointText';

export function WaypointGridCard({ waypoint }: { waypoint: Waypoint }): ReactElement {
  const { t } = useTranslation('waypoints');
  const names = useCoordinateNames();
  const getSymbolName = useSymbolName();
  const getWaypointText = useWaypointText();
  const { copyText } = useTextActions();
  const userOptions = limitPrecision(useFormatOptions(), waypoint);
  const options = resolveFormatOptions(waypoint.position, userOptions);
  const caption = joinCaption(
    names.getFormatName(options),
    names.getPrecisionName(options.precisionDigits),
    names.describeDatum(options),
  );

  return (
    <>
      <Card onPress={() => copyText(getWaypointText(waypoint))}>
        <Row gap={spacing.md}>
          <WaypointSymbol code={waypoint.symbolCode} size={44} />
          <View style={styles.heading}>
            <Text variant="rowTitle">{getSymbolName(waypoint.symbolCode)}</Text>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </View>
        </Row>
        <GridText position={waypoint.position} options={options} size="large" />
        <Row gap={spacing.xs}>
          <Icon name="content-copy" size={iconSizes.small} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {t('detail.copyHint')}
          </Text>
        </Row>
      </Card>
      <FormatNotice position={waypoint.position} options={userOptions} />
    </>
  );
}

const styles = StyleSheet.create({ heading: { flex: 1 } });
