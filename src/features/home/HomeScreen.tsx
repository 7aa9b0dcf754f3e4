import {useFocusEffect} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../config/designTokens';
import {AppText} from '../../shared/components/AppText';
import {IconButton} from '../../shared/components/IconButton';
import {Screen} from '../../shared/components/Screen';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {TextField} from '../../shared/components/TextField';
import {useAppStorage} from '../../shared/providers/StorageProvider';
import {useServices} from '../../shared/providers/ServicesProvider';
import {useTheme} from '../../shared/providers/ThemeProvider';
import {HomeActions} from './HomeActions';
import {HomeHeader} from './HomeHeader';
import {SavedInspectionRow} from './SavedInspectionRow';
import {SavedListStatus} from './SavedListStatus';
import {useReportWarmUp} from './useReportWarmUp';
import {useSavedSummaries} from './useSavedSummaries';

const MIN_ROW_COUNT_FOR_SEARCH = 8;

export function HomeScreen(): React.JSX.Element {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {locale} = useServices();
  // `useActiveInspection` would render the hidden list again after every answer.
  const {endInspection} = useAppStorage().session;
  const [searchText, setSearchText] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const {list, hasFailed, loadMore, reload} = useSavedSummaries(searchText);
  useFocusEffect(endInspection);
  useReportWarmUp();

  const summaries = hasFailed || !list ? [] : list.summaries;
  // The actions are hidden during a search, so that the matches show above the keyboard.
  const isSearching = isSearchFocused || searchText !== '';

  function getListStatus() {
    if (hasFailed) {
      return 'failed';
    }
    if (!list) {
      return 'loading';
    }
    return searchText ? 'noMatch' : 'empty';
  }

  return (
    <Screen header={<HomeHeader />} isScrollable={false}>
      <FlashList
        data={summaries}
        keyExtractor={summary => summary.id}
        renderItem={({item, index}) => (
          <SavedInspectionRow
            summary={item}
            languageTag={locale.getLanguageTag()}
            isFirst={index === 0}
            isLast={index === summaries.length - 1}
          />
        )}
        onEndReached={loadMore}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {!isSearching && <HomeActions />}
            {isSearching || summaries.length >= MIN_ROW_COUNT_FOR_SEARCH ? (
              <TextField
                label="Saved inspections"
                aria-label="Search saved inspections"
                placeholder="Search by title"
                value={searchText}
                onChangeText={setSearchText}
                onFocus={() => setIsSearchFocused(true)}
                onBlur={() => setIsSearchFocused(false)}
                autoCorrect={false}
                returnKeyType="search"
                leading={<Search color={colors.secondaryText} size={18} />}
                trailing={
                  searchText !== '' && (
                    <IconButton
                      icon={X}
                      label="Clear search"
                      variant="plain"
                      onPress={() => setSearchText('')}
                    />
                  )
                }
              />
            ) : (
              <SectionLabel>Saved inspections</SectionLabel>
            )}
          </View>
        }
        ListEmptyComponent={
          <SavedListStatus status={getListStatus()} onRetry={reload} />
        }
        ListFooterComponent={
          <View
            style={[
              styles.listFooter,
              {paddingBottom: insets.bottom + spacing.lg},
            ]}>
            <ShieldCheck color={colors.secondaryText} size={15} />
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.footerText}>
              Works offline. No account needed.
            </AppText>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg},
  listHeader: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  listFooter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: spacing.lg,
  },
  footerText: {flexShrink: 1},
});
