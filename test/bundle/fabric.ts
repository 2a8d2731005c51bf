// Stands in for Fabric, React Native's renderer: it keeps the tree of views, and lays nothing out.
export const WINDOW = { width: 390, height: 844 };
export const ROW_HEIGHT = 100;

export const descendants = (view) => view.children.flatMap((each) => [each, ...descendants(each)]);

const holdsList = (view) => view.name.endsWith("ScrollView") || view.children.some(holdsList);

/** A list fills the window, and anything else is one row high. */
const frameOf = (view) => [0, 0, WINDOW.width, holdsList(view) ? WINDOW.height : ROW_HEIGHT];

/** React Native asks both the renderer and its DOM module. With no answer, a list draws every row. */
export const measuring = {
  measure: (view, done) => done(...frameOf(view), 0, 0),
  measureInWindow: (view, done) => done(...frameOf(view)),
  measureLayout: (view, _relativeTo, _fail, done) => done(...frameOf(view)),
};

/** Reanimated copies any other object, and knows a native one by its claim to have every key. */
const asNative = (view) => new Proxy(view, { has: () => true });

const clone = (view, props, children = [...view.children]) =>
  asNative({ ...view, props: { ...view.props, ...props }, children });

export function createFabric() {
  const root = { name: "Root", props: {}, children: [] };
  let sendEvent = null;

  const uiManager = {
    createNode: (tag, name, _rootTag, props, handle) => clone({ tag, name, handle }, props, []),
    cloneNode: (view) => clone(view),
    cloneNodeWithNewProps: (view, props) => clone(view, props),
    cloneNodeWithNewChildren: (view) => clone(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(_rootTag, children) {
      root.children = children;
    },
    registerEventHandler(handler) {
      sendEvent = handler;
    },
    ...measuring,
    findShadowNodeByTag_DEPRECATED: (tag) => descendants(root).find((view) => view.tag === tag),
    dispatchCommand() {},
    setNativeProps() {},
    setIsJSResponder() {},
    sendAccessibilityEvent() {},
    unstable_getCurrentEventPriority: () => 0,
  };

  const send = (view, type, event) => sendEvent(view.handle, type, { target: view.tag, ...event });
  return { uiManager, root, send };
}
