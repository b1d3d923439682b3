import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

/** "flex-start" becomes "FlexStart", as Yoga's enums spell it. */
const toPascalCase = (text: string) =>
  text.replace(/(?:^|-)(\w)/g, (_match, letter) => letter.toUpperCase());

const ENUM_PROPERTIES = {
  alignContent: Align,
  alignItems: Align,
  alignSelf: Align,
  display: Display,
  flexDirection: FlexDirection,
  flexWrap: Wrap,
  justifyContent: Justify,
  overflow: Overflow,
};
const NUMBER_PROPERTY_PATTERN =
  /^(flex(Grow|Shrink|Basis)?|aspectRatio|width|height|(min|max)(Width|Height))$/;
const EDGE_PROPERTY_PATTERN =
  /^(margin|padding|border(?=.*Width$))(Top|Right|Bottom|Left|Start|End|Horizontal|Vertical)?(Width)?$/;
const POSITION_EDGES = {
  top: Edge.Top,
  right: Edge.Right,
  bottom: Edge.Bottom,
  left: Edge.Left,
  start: Edge.Start,
  end: Edge.End,
  inset: Edge.All,
};
const GUTTERS = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };

/** Sets the layout properties of the React Native `style` on the Yoga `node`. */
export function applyStyle(node, style): void {
  for (const [name, value] of Object.entries(style)) {
    if (value === undefined || value === null) continue;
    const [, boxProperty, edge = 'All'] = EDGE_PROPERTY_PATTERN.exec(name) ?? [];
    if (boxProperty) node[`set${toPascalCase(boxProperty)}`](Edge[edge], value);
    else if (name in ENUM_PROPERTIES)
      node[`set${toPascalCase(name)}`](ENUM_PROPERTIES[name][toPascalCase(value)]);
    else if (NUMBER_PROPERTY_PATTERN.test(name)) node[`set${toPascalCase(name)}`](value);
    else if (name in POSITION_EDGES) node.setPosition(POSITION_EDGES[name], value);
    else if (name in GUTTERS) node.setGap(GUTTERS[name], value);
    else if (name === 'position') node.setPositionType(PositionType[toPascalCase(value)]);
  }
}
