import type { FlatList, View } from "react-native";
import type { Row } from "@/lib/reader/rows";

const MARGIN = 12;
/** Where a line that play-all has to fetch comes to rest, as a share of the page's height. */
const FOLLOW_AT = 0.2;

/** Moves the page by measuring what is on it, since its rows change height with the nikud and translations. */
export class PageScroller {
  private list: FlatList<Row> | null = null;
  private viewport: View | null = null;
  private origin: View | null = null;
  private readonly rows = new Map<string, View>();
  private place: { view: View; depth: number } | undefined;

  readonly attachList = (list: FlatList<Row> | null) => void (this.list = list);
  readonly attachViewport = (view: View | null) => void (this.viewport = view);
  /** An empty view at the very top of the page. */
  readonly attachOrigin = (view: View | null) => void (this.origin = view);

  attachRow(key: string, view: View | null): void {
    if (view === null) this.rows.delete(key);
    else this.rows.set(key, view);
  }

  /** Scrolls just enough for the view to clear whatever covers the bottom of the page. */
  uncover(view: View, covered: number): void {
    const box = this.boxOf(view);
    if (box === undefined) return;
    const lowest = Math.max(0, box.pageHeight - covered - MARGIN - box.height);
    if (box.depth > lowest) this.bring(view, lowest, true);
    else if (box.depth < 0) this.bring(view, 0, true);
  }

  showWhole(key: string): void {
    const view = this.rows.get(key);
    if (view !== undefined) this.uncover(view, 0);
  }

  /** Keeps a row on the screen with some of the next, and leaves the page still while it is. */
  follow(key: string, index: number): void {
    const view = this.rows.get(key);
    if (view === undefined) return this.list?.scrollToIndex({ index, viewPosition: FOLLOW_AT, animated: false });
    const box = this.boxOf(view);
    if (box === undefined || (box.depth >= 0 && box.depth + box.height <= box.pageHeight * (1 - FOLLOW_AT))) return;
    this.bring(view, Math.max(0, Math.min(box.pageHeight * FOLLOW_AT, box.pageHeight - box.height)), true);
  }

  /** For a row that has never been drawn, whose place is a guess. */
  jumpTo(offset: number): void {
    this.list?.scrollToOffset({ offset, animated: false });
  }

  /** Whether the row has risen well onto the screen. */
  hasReached(key: string): boolean {
    const box = this.boxOf(this.rows.get(key));
    return box !== undefined && box.depth < box.pageHeight - box.height / 3;
  }

  /** Call before the text reflows. The place is the tapped word if that shows, or else the top row. */
  notePlace(tappedWord: View | null | undefined): void {
    const showing = (view: View | null | undefined) => {
      const box = this.boxOf(view);
      return view && box && box.depth + box.height > MARGIN && box.depth < box.pageHeight ? { view, ...box } : [];
    };
    const rows = [...this.rows.values()].flatMap(showing).sort((a, b) => a.depth - b.depth);
    // A row that has lost only the gap above its paragraph still counts as whole.
    const atTop = this.boxOf(this.origin)?.depth === 0;
    this.place =
      [tappedWord].flatMap(showing)[0] ??
      (atTop ? undefined : (rows.find(({ depth }) => depth >= -2 * MARGIN) ?? rows[0]));
  }

  restorePlace(): void {
    if (this.place !== undefined) this.bring(this.place.view, this.place.depth, false);
    this.place = undefined;
  }

  /** `depth` is how far below the top of the screen's page the view starts. */
  private boxOf(view: View | null | undefined) {
    if (!view || this.viewport === null) return undefined;
    const { top, height } = view.getBoundingClientRect();
    const page = this.viewport.getBoundingClientRect();
    return { depth: top - page.top, height, pageHeight: page.height };
  }

  private bring(view: View, depth: number, animated: boolean): void {
    const [box, origin] = [this.boxOf(view), this.boxOf(this.origin)];
    if (box && origin) this.list?.scrollToOffset({ offset: Math.max(0, box.depth - origin.depth - depth), animated });
  }
}
