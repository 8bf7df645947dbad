import type { Cupboard } from './cupboard';

/**
 * Projects are stored on shelves, and a shelf belongs to one account or, until the next sign-in, to nobody.
 * Handing projects to an account is then one small write, however many there are.
 */
export interface Shelves {
  isInView(shelf: string): boolean;
  /** Where a new project goes. */
  home(): string;
  isSignedIn(): boolean;
  /** Whether storage knows that the account's shelves are its own. */
  isClaimSaved(): boolean;
  signIn(email: string): void;
  /** The account's projects stay in view. */
  signOut(): void;
  /** Gives up the current account's claim, so that its projects are nobody's again. */
  disown(): void;
}

export function createShelves(cupboard: Cupboard, newId: () => string): Shelves {
  const { vault } = cupboard;
  const owners = new Map<string, string | null>(cupboard.folders().map(({ shelf }) => [shelf, null]));
  let viewer = cupboard.read<string | null>('viewer') ?? null;
  let signedIn = false;

  // The owner is named in the key, so that damage to a value can never hand projects to someone else.
  const ownerKey = (shelf: string, email: string): string => `owner/${shelf}/${encodeURIComponent(email)}`;
  for (const [kind, shelf, email] of cupboard.looseKeys.map((key) => key.split('/'))) {
    if (kind === 'owner' && shelf && email) owners.set(shelf, decodeURIComponent(email));
  }

  // Where only one account has used the device, its projects stay in view without the key that says so.
  const accounts = new Set([...owners.values()].filter((owner) => owner !== null));
  if (cupboard.unreadable.includes('viewer') && accounts.size === 1) [viewer = null] = accounts;

  const shelvesOf = (owner: string | null): string[] =>
    [...owners.keys()].filter((shelf) => owners.get(shelf) === owner);

  function assign(shelf: string, owner: string | null): string {
    const former = owners.get(shelf);
    owners.set(shelf, owner);
    if (former) vault.put(ownerKey(shelf, former), () => undefined, { turn: 'release', holdsBack: 'viewer' });
    if (owner)
      vault.put(ownerKey(shelf, owner), () => true, { turn: 'owner', holdsBack: `project/${shelf}/` });
    return shelf;
  }

  function home(): string {
    const owner = signedIn ? viewer : null;
    return shelvesOf(owner)[0] ?? assign(newId().slice(0, 8), owner);
  }

  function setViewer(email: string | null): void {
    if (email !== viewer) vault.put('viewer', () => email ?? undefined);
    viewer = email;
    signedIn = email !== null;
  }

  return {
    isInView: (shelf) => [null, viewer].includes(owners.get(shelf) ?? null),
    home,
    isSignedIn: () => signedIn,
    isClaimSaved: () =>
      [...owners].every(([shelf, owner]) => !owner || vault.isSaved(ownerKey(shelf, owner))),
    signIn(email) {
      setViewer(email);
      for (const shelf of shelvesOf(null)) assign(shelf, email);
      home();
    },
    signOut() {
      signedIn = false;
    },
    disown() {
      for (const shelf of shelvesOf(viewer)) assign(shelf, null);
      setViewer(null);
    },
  };
}
