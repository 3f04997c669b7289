import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING, type SpacingName } from '../theme';

export interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  paddingX?: SpacingName;
  paddingY?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of the parent, and lets long text inside truncate. */
  flex?: boolean;
  wrap?: boolean;
}

export function Column(props: LayoutProps): ReactElement {
  const {
    gap,
    padding,
    paddingX = padding,
    paddingY = padding,
    align,
    justify,
    flex,
    wrap,
    style,
    ...viewProps
  } = props;
  const layout: FlexStyle = {
    gap: gap && SPACING[gap],
    paddingHorizontal: paddingX && SPACING[paddingX],
    paddingVertical: paddingY && SPACING[paddingY],
    alignItems: align,
    justifyContent: justify,
    flex: flex ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

const ROW_DIRECTION: FlexStyle = { flexDirection: 'row' };

export function Row({ align = 'center', style, ...layoutProps }: LayoutProps): ReactElement {
  return <Column {...layoutProps} align={align} style={[ROW_DIRECTION, style]} />;
}
