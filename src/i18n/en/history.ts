export const history = {
  title: 'History',
  summary: '{{club}} · {{label}}',
  date: {today: 'Today, {{time}}', yesterday: 'Yesterday'},
  rename: 'Rename',
  delete: 'Delete',
  clearAll: 'Clear all',
  swipeHint: 'Swipe a shot left to rename or delete it.',
  full: 'History is full at {{limit}} shots. Delete some to save more.',
  empty: 'No saved shots yet — tap Save on the Simulator.',
  openSimulator: 'Open Simulator',
  unreadable: {
    title: "Couldn't load your saved shots",
    message:
      'Nothing has been deleted, and saving is paused to keep it that way. Close Fadeline and open it again, or update it to the latest version.',
  },
  nameField: 'Shot name',
  saveDialog: {title: 'Save shot'},
  renameDialog: {title: 'Rename shot'},
  deleteDialog: {
    title: 'Delete this shot?',
    message: 'It will be removed from History. This can’t be undone.',
  },
  clearDialog: {
    title: 'Clear all shots?',
    message: 'Every saved shot will be removed. This can’t be undone.',
  },
  saved: 'Saved to History',
};
