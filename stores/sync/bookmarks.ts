import type { Cupboard } from '../storage/cupboard';

/** How far an account on this device has read the server's records. */
export interface Bookmark {
  epoch: string | null;
  cursor: number;
  syncedAt: number | null;
}

/** `damage` is what storage could not give back when the cursor was stored. */
type StoredBookmark = Bookmark & Pick<Cupboard, 'damage'>;

interface Bookmarks {
  open(email: string): Bookmark;
  /** Undefined removes it. */
  save(email: string, bookmark: Bookmark | undefined): void;
}

const UNREAD: Bookmark = { epoch: null, cursor: 0, syncedAt: null };

export function createBookmarks({ vault, read, damage }: Cupboard): Bookmarks {
  const current = new Map<string, Bookmark>();
  const keyOf = (email: string): string => `bookmark/${encodeURIComponent(email)}`;

  function save(email: string, bookmark: Bookmark | undefined): void {
    current.set(email, bookmark ?? UNREAD);
    vault.put(keyOf(email), (): StoredBookmark | undefined => bookmark && { ...bookmark, damage });
  }

  return {
    save,
    open(email) {
      const stored = current.has(email) ? undefined : read<StoredBookmark>(keyOf(email));
      // The server may still have what was lost, so each new loss is worth one pull from the start.
      if (stored && damage.some((lost) => !stored.damage.includes(lost)))
        save(email, { ...stored, cursor: 0 });
      return current.get(email) ?? stored ?? UNREAD;
    },
  };
}
