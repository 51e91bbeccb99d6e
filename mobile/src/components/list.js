import { FlatList, StyleSheet } from "react-native";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { Button } from "./button";
import { Column } from "./layout";
import { Awaiting, Placeholder } from "./placeholder";
import { useIsWide } from "./screen-size";

/** The items of a read, plain or paged, with its loading, empty and failed states. For a `scroll={false}` Screen. */
export function List({
  query,
  items = query.items ?? query.data?.items,
  renderItem,
  keyOf = (item) => item.id,
  header,
  empty
}) {
  const t = useText();
  const isWide = useIsWide();
  const loadMore = () => query.hasMore && !query.isLoadingMore && query.loadMore();
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => String(keyOf(item))}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header ? <Column>{header}</Column> : null}
      ListEmptyComponent={query.isLoading || query.error ? <Awaiting query={query} /> : <Placeholder {...empty} />}
      ListFooterComponent={
        query.hasMore ? (
          <Button kind="quiet" label={t("common.showMore")} busy={query.isLoadingMore} onPress={loadMore} />
        ) : null
      }
      onEndReached={() => !query.error && loadMore()}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={isWide}
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.close, paddingBottom: space.block }
});
