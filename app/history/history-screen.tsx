import { addCalendarMonths, isFilterEmpty, type CalendarDate, type NoteFilter } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useMemo, useState, type ReactNode } from "react";

import { FilterChips } from "@/components/history/filter-chips";
import { HistoryGrid } from "@/components/history/history-grid";
import { MonthBar } from "@/components/history/month-bar";
import { MonthSheet } from "@/components/history/month-sheet";
import { SearchBar } from "@/components/history/search-bar";
import { ConnectionBanner } from "@/components/sync/connection-banner";
import { SyncPlaceholder } from "@/components/sync/sync-placeholder";
import { IconButton } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { useClock } from "@/hooks/device/use-clock";
import { EMPTY_FILTER } from "@/hooks/notes/use-filtered-notes";
import { useNotes } from "@/hooks/notes/use-notes";
import { useResource } from "@/hooks/sync/use-resource";
import { getDayStart } from "@/services/history/history-periods";

export function HistoryScreen(): ReactNode {
  const feed = useResource("feed");
  const { notes } = useNotes();
  const { timeZone } = useClock();
  const [chipFilter, setChipFilter] = useState(EMPTY_FILTER);
  /** Null while the search bar is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [month, setMonth] = useState<CalendarDate | null>(null);
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const filter: NoteFilter = useMemo(
    () => ({
      ...chipFilter,
      searchText: searchText || undefined,
      createdBefore: month === null ? undefined : getDayStart(addCalendarMonths(month, 1), timeZone),
    }),
    [chipFilter, searchText, month, timeZone],
  );
  const isFiltered = !isFilterEmpty(filter);
  const hasControls = feed !== null && (notes.length > 0 || isFiltered);

  function clearFilter(): void {
    setChipFilter(EMPTY_FILTER);
    setSearchText(null);
    setMonth(null);
  }

  return (
    <Screen>
      {searchText === null ? (
        <Header
          title={t("common.tab.History")}
          left={
            hasControls && (
              <IconButton
                icon="calendar-number"
                color="primary"
                label={t("history.jumpToMonth")}
                onPress={() => setIsChoosingMonth(true)}
              />
            )
          }
          right={
            hasControls && (
              <IconButton
                icon="search"
                color="primary"
                label={t("history.searchNotes")}
                onPress={() => setSearchText("")}
              />
            )
          }
        />
      ) : (
        <SearchBar onSearch={setSearchText} onClose={() => setSearchText(null)} />
      )}
      <ConnectionBanner message={isFiltered ? t("history.cachedNotesOnly") : undefined} />
      {hasControls && <FilterChips value={chipFilter} onChange={setChipFilter} />}
      {month !== null && <MonthBar month={month} onClear={() => setMonth(null)} />}
      {feed ? (
        <HistoryGrid filter={filter} onClearFilter={clearFilter} />
      ) : (
        <ScrollContent>
          <SyncPlaceholder />
        </ScrollContent>
      )}
      {isChoosingMonth && <MonthSheet value={month} onChange={setMonth} onClose={() => setIsChoosingMonth(false)} />}
    </Screen>
  );
}
