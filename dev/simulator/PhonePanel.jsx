import { View } from "react-native";
import { Section } from "../../components/Section";
import { useServices } from "../../components/useServices";
import { ControlGroup } from "./ControlGroup";
import { OutputLog } from "./OutputLog";
import { getPhoneControls } from "./phoneControls";
import { useRefresh } from "./useRefresh";
import { WidgetPreview } from "./WidgetPreview";

export function PhonePanel({ simulator, camera }) {
  const services = useServices();
  const refresh = useRefresh();
  const { outputs, quickActions } = simulator.phone;

  return (
    <View testID="simulator-panel">
      {getPhoneControls(simulator, services).map((group) => (
        <ControlGroup key={group.title} {...group} onChange={refresh} />
      ))}
      <Section title="Widget">
        <WidgetPreview
          snapshot={outputs.widgetSnapshot}
          onToggle={() => quickActions.request("toggle")}
        />
      </Section>
      <OutputLog camera={camera} outputs={outputs} />
    </View>
  );
}
