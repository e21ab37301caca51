// The file types that other apps can open in Romer.
const FILE_TYPES = [
  {
    name: 'GPX',
    identifier: 'com.topografix.gpx',
    extension: 'gpx',
    mimeType: 'application/gpx+xml',
    parent: 'public.xml',
  },
  {
    name: 'KML',
    identifier: 'com.google.earth.kml',
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    parent: 'public.xml',
  },
  {
    name: 'KMZ',
    identifier: 'com.google.earth.kmz',
    extension: 'kmz',
    mimeType: 'application/vnd.google-earth.kmz',
    parent: 'public.data',
  },
];
const BACKUP_TYPE = {
  name: 'Romer backup',
  identifier: 'app.romer.navigator.backup',
  extension: 'romer',
  mimeType: 'application/octet-stream',
  parent: 'public.data',
};
const SYSTEM_TYPE_IDENTIFIERS = ['public.comma-separated-values-text', 'public.json'];

/** Android providers label an extension that they do not know, often .gpx, as XML or as application/octet-stream. */
const OTHER_MIME_TYPES = ['text/csv', 'text/comma-separated-values', 'application/json', 'application/xml', 'text/xml'];

function toTypeDeclaration({ name, identifier, extension, parent }) {
  return {
    UTTypeIdentifier: identifier,
    UTTypeDescription: name,
    UTTypeConformsTo: [parent],
    UTTypeTagSpecification: { 'public.filename-extension': [extension] },
  };
}

const ALL_TYPES = [...FILE_TYPES, BACKUP_TYPE];

exports.ANDROID_DOCUMENT_INTENT_FILTERS = [
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: [...ALL_TYPES.map(({ mimeType }) => mimeType), ...OTHER_MIME_TYPES].map((mimeType) => ({ mimeType })),
  },
];

exports.IOS_DOCUMENT_INFO_PLIST = {
  // iOS then hands over a copy, which needs no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [...ALL_TYPES.map(({ identifier }) => identifier), ...SYSTEM_TYPE_IDENTIFIERS].map(
    (identifier) => ({
      CFBundleTypeName: identifier,
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: identifier === BACKUP_TYPE.identifier ? 'Owner' : 'Alternate',
      LSItemContentTypes: [identifier],
    }),
  ),
  UTImportedTypeDeclarations: FILE_TYPES.map(toTypeDeclaration),
  UTExportedTypeDeclarations: [toTypeDeclaration(BACKUP_TYPE)],
};
