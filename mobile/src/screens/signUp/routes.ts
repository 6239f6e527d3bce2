export interface Invited {
  code: string;
  /** The invitation gives full access to a family, which needs a guardian's consent. */
  asGuardian: boolean;
}

export type SignUpRoutes = {
  SignUp: { invited?: Invited } | undefined;
  Invitation: { code?: string } | undefined;

  Legal: { document: 'terms' | 'privacy' };
};
