export type EntryParams = {
  Welcome: undefined;
};
