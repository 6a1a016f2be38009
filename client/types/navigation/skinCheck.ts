export type SkinCheckParamList = {
  SkinCheck: undefined;
};
