export const API_KEYS = {
  tilleul: 'palier_dev_tilleul',
  quaiNord: 'palier_dev_quai_nord',
};

export const LOGINS = {
  camille: {
    email: 'camille@example.com',
    fullName: 'Camille Martin',
    description: 'tenant with 16 months of history and 750.00 € due',
  },
  lukasz: {
    email: 'lukasz@example.com',
    fullName: 'Łukasz Nguyễn',
    description: 'co-tenant of Inès, with an overdue amount',
  },
  ines: {
    email: 'ines@example.com',
    fullName: 'Inès Benali',
    description: 'co-tenant of Łukasz',
  },
  hugo: {
    email: 'hugo@example.com',
    fullName: 'Hugo Lefèvre',
    description: 'tenant of the second landlord, with online payment off',
  },
  lea: {
    email: 'lea@example.com',
    fullName: 'Léa Moreau',
    description: 'former tenant with a move-out report to sign',
  },
  theo: {
    email: 'theo@example.com',
    fullName: 'Théo Garnier',
    description: 'new tenant who can add an addendum, with insurance that expires soon',
  },
  nora: {
    email: 'nora@example.com',
    fullName: 'Nora Haddad',
    description: 'applicant with documents still to send',
  },
};
