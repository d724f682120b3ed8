import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "../../assets/themes/metrics";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Row } from "../../components/Row";
import { useRefresh } from "./useRefresh";
import { WidgetPreview } from "./WidgetPreview";

/** Covers the app while it is in the background, with the widget and the notifications. */
export function HomeScreenPreview({ phone }) {
  useRefresh();
  const { widgetSnapshot, serviceContent, notifications } = phone.outputs;
  const notification = notifications.at(-1);

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen]}>
      <WidgetPreview
        snapshot={widgetSnapshot}
        onToggle={() => phone.quickActions.request("toggle")}
      />
      {serviceContent && (
        <Card>
          <Row title={serviceContent.title} caption={serviceContent.text}>
            {serviceContent.actions.map(({ action, label }) => (
              <Button
                key={action}
                isSmall

                label={label}
                onPress={() => phone.quickActions.request(action)}
              />
            ))}
          </Row>
        </Card>
      )}
      {notification && (
        <Card>
          <Row title={notification.title} caption={notification.body} />
        </Card>
      )}
      <Button
        label="Open Rollcue"
        onPress={() => phone.appState.setForeground(true)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { padding: SCREEN_MARGIN, paddingTop: 64, gap: 14, backgroundColor: "#2B4258" },
  button: { marginTop: "auto" },
});
