export const projects = {
  offlineBadge: 'Offline, nothing uploaded',
  settings: 'Settings',
  import: 'Import',
  camera: 'Camera',
  loading: 'Loading projects',
  empty: {
    title: 'No projects yet',
    body: 'Hide faces, plates and screens before you share. Everything stays on this phone.',
  },
  failed: {
    title: "Your projects didn't load",
    body: 'Nothing was deleted. Try again.',
  },
  importing: {
    title: 'Importing…',
    body: 'Your original is not changed.',
  },
  card: {
    unreadable: "Can't be opened",
    hint: 'Press and hold to delete',
  },
  deleteDialog: {
    title: 'Delete this project?',
    import: 'Its edits are removed from Veilcut. Your photo library is not changed.',
    camera: 'You shot this in Veilcut, so this is the only copy of the original. It will be lost.',
  },
};
