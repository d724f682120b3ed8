import Constants from "expo-constants";
import { Platform, StyleSheet, View } from "react-native";
import { CompatibilityTable } from "../components/about/CompatibilityTable";
import { QUICK_ACTION_GUIDES } from "../components/about/quickActionGuides";
import { AppText } from "../components/AppText";
import { Card } from "../components/Card";
import { DialMark } from "../components/DialMark";
import { Row } from "../components/Row";
import { Screen } from "../components/Screen";
import { Section } from "../components/Section";

export default function AboutScreen() {
  const guides = QUICK_ACTION_GUIDES.filter(({ hiddenOn }) => hiddenOn !== Platform.OS);

  return (
    <Screen title="About">
      <View style={styles.identity}>
        <DialMark size={84} />
        <View accessible style={styles.name}>
          <AppText variant="headline">Rollcue</AppText>
          <AppText variant="caption" tone="secondaryText">
            Version {Constants.expoConfig?.version}
          </AppText>
        </View>
      </View>
      <Section title="Compatibility">
        <CompatibilityTable />
        <AppText variant="caption" tone="secondaryText" style={styles.note}>
          Bluetooth carries no live preview and no footage. Use GoPro’s Quik app for those, and
          close it afterwards: a camera talks to one app at a time.
        </AppText>
      </Section>
      <Section title="Record without opening the app">
        <Card>
          {guides.map(({ title, caption }) => (
            <Row key={title} title={title} caption={caption} />
          ))}
        </Card>
      </Section>
      <Section title="Privacy">
        <Card>
          <Row
            title="Nothing leaves this phone"
            caption="No account, no network, no tracking. Your cameras and settings are stored here, and left out of cloud backups."
          />
        </Card>
      </Section>
      <AppText variant="caption" tone="secondaryText" style={styles.note}>
        Rollcue is not affiliated with or endorsed by GoPro, Inc. GoPro, HERO, MAX and Quik are its
        trademarks.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { marginBottom: 8, flexDirection: "row", alignItems: "center", gap: 18 },
  name: { flex: 1 },
  note: { paddingHorizontal: 4, lineHeight: 20 },
});
