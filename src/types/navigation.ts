export type RootStackParamList = {
  Projects: undefined;
  Camera: undefined;
  Editor: { projectId: string };
  Settings: undefined;
  Notices: undefined;
};
