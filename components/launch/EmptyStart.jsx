import { router } from "expo-router";
import { StyleSheet, useWindowDimensions } from "react-native";
import { BluetoothBanner } from "../BluetoothBanner";
import { Button } from "../Button";
import { DialMark } from "../DialMark";
import { MessageView } from "../MessageView";
import { Screen } from "../Screen";

const MAX_MARK_SIZE = 236;
// What the text, the buttons and a banner need. The mark takes half of the rest.
const RESERVED_HEIGHT = 340;

export function EmptyStart() {
  const { height } = useWindowDimensions();
  const markSize = Math.min(MAX_MARK_SIZE, (height - RESERVED_HEIGHT) / 2);

  return (
    <Screen footer={<Button label="Pair camera" onPress={() => router.navigate("/pair")} />}>
      <BluetoothBanner />
      <MessageView
        illustration={<DialMark size={markSize} />}
        title="No cameras paired"
        detail="Pair once, then start and stop your camera without reaching for it."
      >
        <Button
          isSmall
          variant="secondary"
          label="Which cameras work?"
          onPress={() => router.navigate("/about")}
          style={styles.link}
        />
      </MessageView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { marginTop: 12, paddingHorizontal: 20 },
});
