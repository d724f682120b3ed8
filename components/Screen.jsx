import { ScrollView, StyleSheet, View } from "react-native";
import { CONTENT_GAP, ScreenFrame } from "./ScreenFrame";
import { StorageErrorBanner } from "./StorageErrorBanner";

/** A screen whose `children` scroll. See `ScreenFrame` for `title` and `footer`. */
export function Screen({ title, footer, children }) {
  const renderContent = (scrollProps) => (
    <ScrollView {...scrollProps}>
      <View style={styles.content}>
        <StorageErrorBanner />
        {children}
      </View>
    </ScrollView>
  );
  return <ScreenFrame title={title} footer={footer} renderContent={renderContent} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: CONTENT_GAP },
});
