/** Class names of the widget providers that the app config declares. */
export const ANDROID_WIDGET_NAMES = { small: 'SmallRigWidget', medium: 'MediumRigWidget' } as const;
