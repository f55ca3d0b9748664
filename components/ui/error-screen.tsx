import { t } from "@lovesprig/locales";
import { NavigationContext } from "@react-navigation/native";
import { useContext, type ReactElement, type ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { StyleSheet } from "react-native";

import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { Screen, ScrollContent } from "./screen";

type ErrorScreenProps = { title: string; message: string; onRetry: () => void };

export function ErrorScreen({ onRetry, ...texts }: ErrorScreenProps): ReactNode {
  const navigation = useContext(NavigationContext);
  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState icon="leaf" {...texts} action={{ label: t("common.tryAgain"), onPress: onRetry }} />
        {navigation?.canGoBack() && (
          <Button label={t("common.back")} variant="text" onPress={() => navigation.goBack()} />
        )}
      </ScrollContent>
    </Screen>
  );
}

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ErrorScreen
      title={t("common.renderErrorTitle")}
      message={t("common.renderErrorMessage")}
      onRetry={resetErrorBoundary}
    />
  );
}

type ErrorScreenBoundaryProps = { children: ReactNode };

/** Confines a render error to `children`. Delivery and the other screens continue. */
export function ErrorScreenBoundary({ children }: ErrorScreenBoundaryProps): ReactElement {
  return <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({ content: { justifyContent: "center" } });
