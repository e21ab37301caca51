export const AFFILIATIONS = ['friendly', 'hostile', 'neutral', 'unknown'] as const;
export type Affiliation = (typeof AFFILIATIONS)[number];

export const MARKER_GROUPS = ['rescue', 'outdoor'] as const;
export type MarkerGroup = (typeof MARKER_GROUPS)[number];

export const SYMBOL_GROUPS = [...MARKER_GROUPS, ...AFFILIATIONS] as const;
export type SymbolGroup = (typeof SYMBOL_GROUPS)[number];

/** The standard identity letters of a symbol identification code (SIDC) in APP-6(B). */
const IDENTITY_LETTERS: Record<Affiliation, string> = { friendly: 'F', hostile: 'H', neutral: 'N', unknown: 'U' };

/** The SIDC function identifiers of ground units. */
const UNIT_FUNCTION_IDS = {
  unit: 'U',
  infantry: 'UCI',
  reconnaissance: 'UCR',
  armour: 'UCA',
  antitank: 'UCAA',
  artillery: 'UCF',
  mortar: 'UCFM',
  airDefence: 'UCD',
  aviation: 'UCVR',
  engineer: 'UCE',
  signals: 'UUS',
  medical: 'USM',
  supply: 'USS',
  transport: 'UST',
  maintenance: 'USX',
};

/** The Material Design icon of each marker. */
export const MARKER_ICON_NAMES = {
  rescue: {
    casualty: 'mdiAccountInjury',
    lastSeen: 'mdiAccountQuestion',
    clue: 'mdiMagnify',
    footprints: 'mdiShoePrint',
    firstAid: 'mdiHospital',
    helicopter: 'mdiHelicopter',
    commandPost: 'mdiRadioTower',
    rendezvous: 'mdiAccountGroup',
    searchDog: 'mdiDogSide',
    hazard: 'mdiAlert',
    fire: 'mdiFire',
    roadblock: 'mdiBoomGate',
  },
  outdoor: {
    waypoint: 'mdiCircleMedium',
    flag: 'mdiFlagVariant',
    summit: 'mdiImageFilterHdr',
    camp: 'mdiTent',
    shelter: 'mdiHome',
    water: 'mdiWater',
    food: 'mdiSilverwareForkKnife',
    junction: 'mdiSignDirection',
    bridge: 'mdiBridge',
    gate: 'mdiGate',
    viewpoint: 'mdiBinoculars',
    wildlife: 'mdiPaw',
    tree: 'mdiPineTree',
    surveyMark: 'mdiTriangleOutline',
    cache: 'mdiPackageVariantClosed',
    vehicle: 'mdiCar',
    parking: 'mdiParking',
    boat: 'mdiSailBoat',
  },
} as const;

type UnitType = keyof typeof UNIT_FUNCTION_IDS;
export type MarkerType = keyof typeof MARKER_ICON_NAMES.rescue | keyof typeof MARKER_ICON_NAMES.outdoor;

export type UnitSymbol = { kind: 'unit'; code: string; group: Affiliation; type: UnitType; sidc: string };
export type MarkerSymbol = { kind: 'marker'; code: string; group: MarkerGroup; type: MarkerType };

/** `code` is stored in waypoints and exported files, so it never changes. */
export type SymbolDefinition = UnitSymbol | MarkerSymbol;

export const GENERIC_SYMBOL_CODE = 'waypoint';

/** The side of the square images that the map draws. */
export const SYMBOL_IMAGE_SIZE_PX = 120;

const GENERIC_SYMBOL: MarkerSymbol = { kind: 'marker', code: GENERIC_SYMBOL_CODE, group: 'outdoor', type: 'waypoint' };

function listMarkerSymbols(group: MarkerGroup): MarkerSymbol[] {
  const types = Object.keys(MARKER_ICON_NAMES[group]) as MarkerType[];
  return types.map((type) => ({ kind: 'marker', code: type, group, type }));
}

function listUnitSymbols(group: Affiliation): UnitSymbol[] {
  const types = Object.keys(UNIT_FUNCTION_IDS) as UnitType[];
  return types.map((type) => {
    const sidc = `S${IDENTITY_LETTERS[group]}GP${UNIT_FUNCTION_IDS[type]}`.padEnd(15, '-');
    return { kind: 'unit', code: `${group}-${type}`, group, type, sidc };
  });
}

export const SYMBOLS: readonly SymbolDefinition[] = [
  ...MARKER_GROUPS.flatMap(listMarkerSymbols),
  ...AFFILIATIONS.flatMap(listUnitSymbols),
];

const SYMBOLS_BY_CODE = new Map(SYMBOLS.map((symbol) => [symbol.code, symbol]));

/** Returns the generic marker for an unknown `code`. */
export function getSymbol(code: string): SymbolDefinition {
  return SYMBOLS_BY_CODE.get(code) ?? GENERIC_SYMBOL;
}
