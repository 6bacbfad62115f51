import vm from 'node:vm';

import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { jsx } from 'react/jsx-runtime';

// The widget extension has no reconciler: its JSX runtime calls a component at once.
function createNode(type, props, key) {
  return expandComponent(jsx(type, props, key));
}

function expandComponent(element) {
  return typeof element?.type === 'function'
    ? expandComponent(element.type(element.props))
    : element;
}

/** Evaluates a serialized layout as the widget extension does, with only @expo/ui as globals. */
export function evaluateLayout(layoutSource, props, environment) {
  const globals = { ...swiftUi, ...modifiers, _jsx: createNode, _jsxs: createNode };
  return vm.runInNewContext(`(${layoutSource})`, globals)(props, environment);
}

/** Returns the values of the prop `name` in `node` and its descendants, in reading order. */
export function listProps(node, name) {
  if (!node) {
    return [];
  }
  const children = [node.props.children].flat(Infinity);
  const ownValues = node.props[name] === undefined ? [] : [node.props[name]];
  return [...ownValues, ...children.flatMap((child) => listProps(child, name))];
}
