// The library's own components and tree builder; only the launcher is a stand-in.
const source = '../../../node_modules/react-native-android-widget/src';
const { buildWidgetTree } = require(`${source}/api/build-widget-tree`);

export const { FlexWidget } = require(`${source}/widgets/FlexWidget`);
export const { TextWidget } = require(`${source}/widgets/TextWidget`);

let taskHandler;

export const homeScreen = {
  /** The drawn tree of each placed widget, by name. */
  widgets: {},
  reset: () => void (homeScreen.widgets = {}),
  add: (widgetName) =>
    taskHandler({
      widgetInfo: { widgetName },
      widgetAction: 'WIDGET_ADDED',
      renderWidget: (element) => (homeScreen.widgets[widgetName] = buildWidgetTree(element)),
    }),
};

export const registerWidgetTaskHandler = (handler) => void (taskHandler = handler);

export async function requestWidgetUpdate({ widgetName, renderWidget }) {
  if (homeScreen.widgets[widgetName])
    homeScreen.widgets[widgetName] = buildWidgetTree(await renderWidget({ widgetName }));
}
