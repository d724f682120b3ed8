import { router } from "expo-router";
import { Card } from "../components/Card";
import { Screen } from "../components/Screen";
import { Section } from "../components/Section";
import { ChoiceRow } from "../components/settings/ChoiceRow";
import { LinkRow } from "../components/settings/LinkRow";
import { SwitchRow } from "../components/settings/SwitchRow";

const VOLUME_KEY_OPTIONS = {
  mode: { title: "Change mode", caption: "Up for the next, down for the previous" },
  record: { title: "Record and HiLight", caption: "Up starts and stops, down marks" },
  off: { title: "Off", caption: "The keys change the volume" },
};

const THEME_OPTIONS = {
  system: { title: "Same as phone" },
  light: { title: "Light", caption: "Easiest to read in bright sun" },
  dark: { title: "Dark" },
};

export default function SettingsScreen() {
  return (
    <Screen title="Settings">
      <Section title="Feedback">
        <Card>
          <SwitchRow name="haptics" title="Haptics" caption="Buzz when the camera confirms" />
          <SwitchRow
            name="speech"
            title="Spoken confirmations"
            caption="For earbuds and helmet speakers"
          />
        </Card>
      </Section>
      <Section title="Controls">
        <Card>
          <ChoiceRow name="volumeKeys" title="Volume keys" options={VOLUME_KEY_OPTIONS} />
          <SwitchRow
            name="doubleTap"
            title="Double-tap to record"
            caption="Tap the back of the phone twice"
          />
        </Card>
      </Section>
      <Section title="Connection">
        <Card>
          <SwitchRow name="keepAwake" title="Keep screen awake" caption="While recording" />
          <SwitchRow
            name="autoReconnect"
            title="Auto-reconnect"
            caption="When the camera drops out"
          />
        </Card>
      </Section>
      <Section title="App">
        <Card>
          <ChoiceRow name="theme" title="Theme" options={THEME_OPTIONS} />
          <LinkRow
            title="About and compatibility"
            caption="Cameras, widgets and shortcuts"
            onPress={() => router.navigate("/about")}
          />
        </Card>
      </Section>
    </Screen>
  );
}
