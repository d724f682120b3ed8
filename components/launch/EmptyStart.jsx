import { router } from "expo-router";
import { useWindowDimensions } from "react-native";
import { BluetoothBanner } from "../BluetoothBanner";
import { Button } from "../Button";
import { DialMark } from "../DialMark";
import { MessageView } from "../MessageView";
import { Screen } from "../Screen";

export function EmptyStart() {
  const { height } = useWindowDimensions();

  return (
    <Screen footer={<Button label="Pair camera" onPress={() => router.navigate("/pair")} />}>
      <BluetoothBanner />
      <MessageView
        illustration={<DialMark size={Math.min(236, height * 0.52 - 160)} />}
        title="No cameras paired"
        detail="Pair once, then start and stop your camera without reaching for it."
      >
        <Button
          isSmall
          variant="plain"
          label="Which cameras work?"
          onPress={() => router.navigate("/about")}
        />
      </MessageView>
    </Screen>
  );
}
