/** WidgetKit kind of the widget that the app config declares. */
export const IOS_WIDGET_NAME = 'RigWidget';
