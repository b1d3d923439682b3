const { locales } = require('./lingui.config');
const { version } = require('./package.json');

// EAS evaluates this file on its own server, without local variables. None of these is a secret.
const APP_ID = 'app.inchling';
const EAS_PROJECT_ID = '';
const DROPBOX_APP_KEY = process.env.DROPBOX_APP_KEY ?? '';
/** The type of the `.inchling` files that "Send to another phone" writes. */
const RECORDS_TYPE = `${APP_ID}.records`;
const BACKGROUND_COLOR = '#CFE7FA';
const DARK_BACKGROUND_COLOR = '#14171F';
const MARK_COLOR = '#5B4B9E';

/** iOS shows this when the share sheet's Save Image first asks for access. */
const PHOTO_PERMISSION_TEXTS = {
  en: 'Inchling saves a chart picture to your photos when you choose Save Image.',
  es: 'Inchling guarda una imagen de la gráfica en tus fotos cuando eliges Guardar imagen.',
  fr: 'Inchling enregistre une image de la courbe dans vos photos lorsque vous choisissez Enregistrer l’image.',
  de: 'Inchling legt ein Bild der Kurve in deinen Fotos ab, wenn du „Bild sichern“ wählst.',
};

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Inchling',
  slug: 'inchling',
  version,
  scheme: 'inchling',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    locales.map((locale) => [
      locale,
      { ios: { NSPhotoLibraryAddUsageDescription: PHOTO_PERMISSION_TEXTS[locale] } },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '2',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // AsyncStorage excludes itself from device backups unless told otherwise.
      RCTAsyncStorageExcludeFromBackup: false,
      NSPhotoLibraryAddUsageDescription: PHOTO_PERMISSION_TEXTS.en,
      CFBundleAllowMixedLocalizations: true,
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: RECORDS_TYPE,
          UTTypeDescription: 'Inchling records',
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: { 'public.filename-extension': ['inchling'] },
        },
      ],
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Inchling records',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [RECORDS_TYPE],
        },
        {
          CFBundleTypeName: 'Inchling backup',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['public.json'],
        },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APP_ID,
    versionCode: 2,
    allowBackup: false,
    // A chat or mail app's content URI has no file extension, so only the MIME type can match.
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ['application/octet-stream', 'application/json'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // A plugin listed earlier edits the native project later, so this one must stay first.
    './plugins/withoutPushEntitlement',
    './plugins/withStorageCapacity',
    './plugins/withDeviceTransfer',
    './plugins/withLeftToRightLayout',
    ['expo-localization', { supportedLocales: locales }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: MARK_COLOR }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
  extra: { dropboxAppKey: DROPBOX_APP_KEY, eas: { projectId: EAS_PROJECT_ID || undefined } },
};
