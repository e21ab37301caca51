import type { DetailParamList } from '../../navigation/routeTypes';
import type { en } from '../../i18n/locales/en';
import type { IconName } from '../../ui';

type MoreStrings = (typeof en)['shell']['more'];

type MoreRow = { key: Exclude<keyof MoreStrings, 'sections'>; icon: IconName; route: keyof DetailParamList };
type MoreSection = { key: keyof MoreStrings['sections']; rows: MoreRow[] };

export const MORE_SECTIONS: MoreSection[] = [
  {
    key: 'navigation',
    rows: [
      { key: 'waypoints', icon: 'map-marker-multiple-outline', route: 'Waypoints' },
      { key: 'routes', icon: 'map-marker-path', route: 'Routes' },
      { key: 'tracks', icon: 'record-circle-outline', route: 'Tracks' },
    ],
  },
  {
    key: 'field',
    rows: [
      { key: 'tools', icon: 'toolbox-outline', route: 'Tools' },
      { key: 'assistant', icon: 'message-text-outline', route: 'Assistant' },
      { key: 'finder', icon: 'binoculars', route: 'Finder' },
    ],
  },
  {
    key: 'data',
    rows: [
      { key: 'regions', icon: 'download-outline', route: 'Regions' },
      { key: 'team', icon: 'account-group-outline', route: 'Teams' },
      { key: 'interchange', icon: 'swap-vertical', route: 'Interchange' },
      { key: 'settings', icon: 'cog-outline', route: 'Settings' },
    ],
  },
];
