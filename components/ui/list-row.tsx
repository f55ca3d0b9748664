import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { Switch, useWindowDimensions, View } from "react-native";

import { SIZES, SPACING } from "@/constants/theme";
import { playHaptic } from "@/hooks/ui/haptics";
import { createStylesHook, useColors } from "@/hooks/ui/use-theme";

import { Card } from "./card";
import { Icon, IconCircle, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { Touchable } from "./touchable";

const ICON_SIZE = 34;
/** Below this window width per unit of font scale, the icon would force a title to break inside a word. */
const MIN_SCALED_WIDTH_FOR_ICON = 230;

function useHasRowIcons(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_SCALED_WIDTH_FOR_ICON;
}

type RowGroupProps = { title?: string; children: ReactNode };

/** A titled card of rows, with a separator between its direct children. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  const separatorStyle = [styles.separator, useHasRowIcons() && styles.indentedSeparator];
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text variant="label" color="textMuted" role="heading" style={styles.groupTitle}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={separatorStyle} />}
              {row}
            </Fragment>
          ))}
      </Card>
    </View>
  );
}

type RowContentProps = { icon: IconName; title: string; detail?: string; isDestructive?: boolean };

function RowContent({ icon, title, detail, isDestructive }: RowContentProps): ReactNode {
  return (
    <>
      {useHasRowIcons() && <IconCircle name={icon} size={ICON_SIZE} color={isDestructive ? "danger" : "primary"} />}
      <View style={useStyles().labels}>
        <Text variant="bodyBold" color={isDestructive ? "danger" : "text"}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

type ListRowProps = RowContentProps & { onPress?: () => unknown; isLoading?: boolean };

/** Without `onPress`, the row only displays information. */
export function ListRow({ onPress, isLoading, ...props }: ListRowProps): ReactNode {
  const styles = useStyles();
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        <RowContent {...props} />
      </View>
    );
  return (
    <Touchable aria-busy={isLoading} disabled={isLoading} onPress={() => void onPress()} style={styles.row}>
      <RowContent {...props} />
      {isLoading ? <Spinner /> : <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Touchable>
  );
}

type SwitchRowProps = RowContentProps & { value: boolean; onChange: (value: boolean) => void; disabled?: boolean };

export function SwitchRow({ value, onChange, disabled, ...props }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  // react-native-web reads `activeThumbColor`, which React Native's types lack.
  const thumbProps = { thumbColor: colors.toastText, activeThumbColor: colors.toastText };
  return (
    <View style={styles.row}>
      <RowContent {...props} />
      <Switch
        // Unlike `View`, `Switch` does not map `aria-label` to the native label.
        accessibilityLabel={props.title}
        value={value}
        disabled={disabled}
        hitSlop={SPACING.md}
        trackColor={{ false: colors.outline, true: colors.primary }}
        {...thumbProps}
        onValueChange={(nextValue) => {
          playHaptic("selection");
          onChange(nextValue);
        }}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: SPACING.sm },
  groupTitle: { marginTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  card: { padding: 0 },
  separator: { height: 1, marginLeft: SPACING.lg, backgroundColor: colors.border },
  indentedSeparator: { marginLeft: SPACING.lg + ICON_SIZE + SPACING.md },
  row: {
    minHeight: SIZES.header,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1 },
}));
