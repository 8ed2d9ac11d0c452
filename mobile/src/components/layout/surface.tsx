import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, OnSurfaceContext } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const DIVIDER = <Divider />;

/** A `Divider` for a long list, which passes it its neighbours and would redraw it with every row. */
export const Separator = () => DIVIDER;

/** Its children with a hairline between each two. */
export function Rows({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface SurfaceProps extends ViewProps {
  /** Free content with padding all round, in place of rows between hairlines. */
  padded?: boolean;
}

export function Surface({ padded, style, children, ...props }: SurfaceProps) {
  const styles = useStyles();
  return (
    <OnSurfaceContext value>
      <View style={[styles.surface, padded && styles.padded, style]} {...props}>
        {padded ? children : <Rows>{children}</Rows>}
      </View>
    </OnSurfaceContext>
  );
}

const useStyles = makeStyles((colors) => ({
  divider: { height: size.hairline, backgroundColor: colors.hairline },
  surface: {
    backgroundColor: colors.surface,
    borderRadius: radius.surface,
    paddingHorizontal: space.lg,
  },
  padded: { paddingVertical: space.md, gap: space.sm },
}));
