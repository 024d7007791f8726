declare module '@env' {
  export const API_URL: string | undefined;
  export const PRIVACY_POLICY_URL: string | undefined;
}
