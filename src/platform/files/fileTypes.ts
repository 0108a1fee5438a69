// app.config.ts imports this module in Node, so it imports nothing.
export const FILE_TYPES = {
  gpx: {
    mimeType: "application/gpx+xml",
    uti: "com.topografix.gpx",
    name: "GPX file",
    conformsTo: "public.xml",
  },
  kml: {
    mimeType: "application/vnd.google-earth.kml+xml",
    uti: "com.google.earth.kml",
    name: "KML file",
    conformsTo: "public.xml",
  },
  kmz: {
    mimeType: "application/vnd.google-earth.kmz",
    uti: "com.google.earth.kmz",
    name: "KMZ file",
    conformsTo: "public.data",
  },
};

/** Android knows no GPX type, so mail and chat apps send these files under many types and with no extension. */
const OTHER_MIME_TYPES = [
  "application/gpx",
  "application/x-gpx+xml",
  "application/zip",
  "application/x-zip-compressed",
  "application/xml",
  "text/xml",
  "application/octet-stream",
];

/** For `android.intentFilters`. */
export const FILE_INTENT_FILTERS = [
  {
    action: "VIEW",
    category: ["DEFAULT", "BROWSABLE"],
    data: [
      { scheme: "content" },
      ...[...Object.values(FILE_TYPES).map(({ mimeType }) => mimeType), ...OTHER_MIME_TYPES].map(
        (mimeType) => ({
          mimeType,
        }),
      ),
    ],
  },
];

/** For `ios.infoPlist`. iOS then copies an opened file into the app's Inbox directory. */
export const FILE_INFO_PLIST = {
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    ...Object.values(FILE_TYPES),
    { name: "ZIP archive", uti: "public.zip-archive" },
  ].map(({ name, uti }) => ({
    CFBundleTypeName: name,
    CFBundleTypeRole: "Viewer",
    LSHandlerRank: "Alternate",
    LSItemContentTypes: [uti],
  })),
  UTImportedTypeDeclarations: Object.entries(FILE_TYPES).map(
    ([extension, { name, uti, mimeType, conformsTo }]) => ({
      UTTypeIdentifier: uti,
      UTTypeDescription: name,
      UTTypeConformsTo: [conformsTo],
      UTTypeTagSpecification: { "public.filename-extension": [extension], "public.mime-type": [mimeType] },
    }),
  ),
};
