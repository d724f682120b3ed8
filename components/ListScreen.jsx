import { FlatList, StyleSheet, View } from "react-native";
import { CONTENT_GAP, ScreenFrame } from "./ScreenFrame";
import { StorageErrorBanner } from "./StorageErrorBanner";

/**
 * A screen for a list of any length, which mounts only the rows near the viewport. `banner` is
 * drawn above the rows, and `listProps` go to the FlatList.
 */
export function ListScreen({ title, footer, banner, ...listProps }) {
  const header = (
    <View style={styles.header}>
      <StorageErrorBanner />
      {banner}
      {/* Gives the last banner its gap, and takes no space when there is none. */}
      <View />
    </View>
  );
  const renderContent = (scrollProps) => (
    <FlatList ListHeaderComponent={header} {...scrollProps} {...listProps} />
  );
  return <ScreenFrame title={title} footer={footer} renderContent={renderContent} />;
}

const styles = StyleSheet.create({
  header: { gap: CONTENT_GAP },
});
