import { readFileSync } from 'node:fs';
import { act, screen } from '@testing-library/react-native';
import { parse as parseFont } from 'opentype.js';
import { DeviceEventEmitter, Dimensions, Platform, StyleSheet } from 'react-native';
import { Errata, loadYoga, MeasureMode } from 'yoga-layout/load';
import { FONT_FAMILIES } from '../../src/styles/tokens';
import { applyStyle } from './yogaStyle';

export interface Phone {
  width: number;
  height: number;
  fontScale: number;
  keyboardHeight?: number;
}

const SCROLL_VIEW = 'RCTScrollView';
const CONTROL_ROLES = ['button', 'radio', 'tab', 'switch', 'checkbox'];
/** Views that size their children in `onLayout` settle within this many passes. */
const LAYOUT_PASS_COUNT = 3;

function readFont(family: string) {
  const path = `node_modules/@expo-google-fonts/montserrat/${family.split('_')[1]}/${family}.ttf`;
  return parseFont(new Uint8Array(readFileSync(path)).buffer);
}

const FONTS = Object.fromEntries(
  Object.values(FONT_FAMILIES).map((family) => [family, readFont(family)]),
);

const yogaPromise = loadYoga();

const getStyle = (element) => StyleSheet.flatten(element.props.style) ?? {};

function getTextScale(
  { allowFontScaling = true, maxFontSizeMultiplier = Infinity },
  { fontScale }: Phone,
) {
  return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
}

/** Lists the characters of a text element and its nested texts, each with its width. An icon is square. */
function listGlyphs(element, inheritedStyle, scale) {
  if (typeof element !== 'string') {
    const style = { ...inheritedStyle, ...getStyle(element) };
    return (element.children ?? []).flatMap((child) => listGlyphs(child, style, scale));
  }
  const font = FONTS[inheritedStyle.fontFamily];
  return [...element].map((character) => {
    const ems = font ? font.charToGlyph(character).advanceWidth / font.unitsPerEm : 1;
    return { character, width: ems * (inheritedStyle.fontSize ?? 14) * scale };
  });
}

/** Wraps at spaces, and within a word that is wider than `maxWidth`. */
function computeLineWidths(glyphs, maxWidth: number): number[] {
  const lineWidths = [0];
  let wordWidth = 0;
  for (const { character, width } of glyphs) {
    const lineWidth = lineWidths.pop() + width;
    wordWidth = character === ' ' || character === '\n' ? 0 : wordWidth + width;
    if (wordWidth > maxWidth) wordWidth = width;
    if (character === '\n') lineWidths.push(lineWidth - width, 0);
    else if (lineWidth > maxWidth + 0.5)
      lineWidths.push(Math.min(maxWidth, lineWidth - wordWidth), wordWidth);
    else lineWidths.push(lineWidth);
  }
  return lineWidths;
}

function createTextMeasurer(element, phone: Phone) {
  const scale = getTextScale(element.props, phone);
  const { fontSize = 14, lineHeight = fontSize * 1.22 } = getStyle(element);
  const glyphs = listGlyphs(element, {}, scale);
  return (width, mode) => {
    const lineWidths = computeLineWidths(glyphs, mode === MeasureMode.Undefined ? Infinity : width);
    const lineCount = Math.min(lineWidths.length, element.props.numberOfLines ?? Infinity);
    return { width: Math.max(...lineWidths), height: lineCount * lineHeight * scale };
  };
}

function buildTree(yoga, element, parent, phone: Phone, config) {
  const node = yoga.Node.create(config);
  if (element.type === SCROLL_VIEW) {
    const flexDirection = element.props.horizontal ? 'row' : 'column';
    applyStyle(node, { flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll' });
  }
  // The mocked ScrollView leaves its content container unstyled.
  if (parent?.type === SCROLL_VIEW) {
    applyStyle(node, { flexDirection: parent.props.horizontal ? 'row' : 'column' });
    applyStyle(node, StyleSheet.flatten(parent.props.contentContainerStyle) ?? {});
  }
  applyStyle(node, getStyle(element));

  if (element.type === 'Text' || element.type === 'TextInput') {
    node.setMeasureFunc(createTextMeasurer(element, phone));
    return { element, node, children: [] };
  }
  const children = (element.children ?? []).map((child) =>
    buildTree(yoga, child, element, phone, config),
  );
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { element, node, children };
}

/** Lists each displayed element with its frame in the window, and what it inherits from its ancestors. */
function listFrames({ element, node, children }, parentFrame) {
  if (getStyle(element).display === 'none') return [];
  const { left: x, top: y, width, height } = node.getComputedLayout();
  const isScrollView = element.type === SCROLL_VIEW;
  const frame = {
    element,
    layout: { x, y, width, height },
    left: parentFrame.left + x,
    top: parentFrame.top + y,
    isHidden: parentFrame.isHidden || element.props['aria-hidden'],
    scrollsX: parentFrame.scrollsX || (isScrollView && element.props.horizontal),
    scrollsY: parentFrame.scrollsY || (isScrollView && !element.props.horizontal),
  };
  return [frame, ...children.flatMap((child) => listFrames(child, frame))];
}

async function computeFrames(phone: Phone) {
  const yoga = await yogaPromise;
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  const window = { type: 'View', props: {}, children: [screen.toJSON()].flat() };
  const tree = buildTree(yoga, window, undefined, phone, config);
  tree.node.calculateLayout(phone.width, phone.height);
  const frames = listFrames(tree, { left: 0, top: 0 });
  tree.node.freeRecursive();
  config.free();
  return frames;
}

async function emitDeviceEvents({ width, height, fontScale, keyboardHeight }: Phone) {
  const window = { width, height, fontScale, scale: 3 };
  await act(async () => Dimensions.set({ window, screen: window }));
  if (!keyboardHeight) return;
  const endCoordinates = {
    screenX: 0,
    screenY: height - keyboardHeight,
    width,
    height: keyboardHeight,
  };
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

/** Lays the rendered tree out as `phone` does, with Yoga's legacy errata. Returns its visible controls. */
export async function layOutControls(phone: Phone) {
  await emitDeviceEvents(phone);
  for (let passIndex = 1; passIndex < LAYOUT_PASS_COUNT; passIndex += 1) {
    const frames = await computeFrames(phone);
    await act(async () => {
      for (const { element, layout } of frames)
        element.props.onLayout?.({ nativeEvent: { layout }, persist() {} });
    });
  }

  return (await computeFrames(phone))
    .filter(
      ({ element, isHidden }) =>
        !isHidden && (element.type === 'TextInput' || CONTROL_ROLES.includes(element.props.role)),
    )
    .map(({ element, layout, ...frame }) => ({
      ...frame,
      name:
        element.props.accessibilityLabel ??
        element.props['aria-label'] ??
        listGlyphs(element, {}, 1)
          .map(({ character }) => character)
          .join(''),
      right: frame.left + layout.width,
      bottom: frame.top + layout.height,
    }));
}

/** Names the controls that are off screen or under the keyboard, and that no scrolling can reach. */
export async function listUnreachableControls(phone: Phone): Promise<string[]> {
  const visibleHeight = phone.height - (phone.keyboardHeight ?? 0);
  return (await layOutControls(phone))
    .filter(
      ({ left, right, top, bottom, scrollsX, scrollsY }) =>
        (!scrollsX && (left < 0 || right > phone.width)) ||
        (!scrollsY && (top < 0 || bottom > visibleHeight)),
    )
    .map(({ name }) => name);
}
