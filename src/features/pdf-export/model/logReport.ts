import type {Report, ReportContext} from '@/entities/report/model/report';
import {getLondonDate} from '@/shared/lib/londonTime';
import {joinNonEmpty} from '@/shared/lib/text';
import {addBookmark, buildSections} from '@/shared/pdf/blocks/sections';
import type {Chapter} from '@/shared/pdf/document';
import {buildJobOverview, buildJobSections, getJobTitle} from './jobContent';
import {loadJobRecord} from './jobRecord';
import {
  getLogCounts,
  listLogEntries,
  listModeTotals,
  type LogEntry,
} from './logQueries';
import type {LogRange} from './logRange';
import {buildLogSummary} from './logSummary';
import {PHOTO_OPTIONS, type PhotoOptionName} from './photoOptions';

/** A summary with the contents, then every job in `range`. */
export async function buildLogReport(
  range: LogRange,
  photoOptionName: PhotoOptionName,
  context: ReportContext,
): Promise<Report> {
  const {database, now} = context;
  const {layout, imageSettings} = PHOTO_OPTIONS[photoOptionName];
  const [entries, counts, modeTotals] = await Promise.all([
    listLogEntries(database, range),
    getLogCounts(database, range),
    listModeTotals(database, range),
  ]);

  const summaryChapter: Chapter = {
    title: 'Job log',
    loadBlocks: async () =>
      addBookmark(buildLogSummary({entries, counts, modeTotals}, context), {
        id: 'summary',
        title: 'Summary and contents',
      }),
  };

  function createJobChapter(entry: LogEntry): Chapter {
    const title = getJobTitle(entry);
    return {
      title,
      async loadBlocks() {
        const record = await loadJobRecord(context, entry.id);
        return [
          ...addBookmark(buildJobOverview(record), {id: entry.id, title}),
          ...buildSections(buildJobSections(record, context, layout)),
        ];
      },
    };
  }

  return {
    baseName: joinNonEmpty(
      ['Platebook log', range.from, 'to', range.to ?? getLondonDate(now)],
      ' ',
    ),
    title: summaryChapter.title,
    imageSettings,
    chapters: [summaryChapter, ...entries.map(createJobChapter)],
  };
}
