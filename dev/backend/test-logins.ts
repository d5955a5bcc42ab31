export interface TestLogin {
  username: string;
  password: string;
  clientId: string;
  description: string;
}

export const TEST_LOGINS: Record<'busy' | 'empty' | 'noConsent', TestLogin> = {
  busy: {
    username: 'mara.lindqvist',
    password: 'harbour-lantern-14',
    clientId: 'client-lindqvist',
    description: 'a busy case with unread mail',
  },
  empty: {
    username: 'jonas.okafor',
    password: 'meadow-compass-27',
    clientId: 'client-okafor',
    description: 'a case without any items',
  },
  noConsent: {
    username: 'selin.aydemir',
    password: 'orchard-beacon-39',
    clientId: 'client-aydemir',
    description: 'a case without PDF consent',
  },
};
