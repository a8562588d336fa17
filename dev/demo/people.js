export const DEMO_TEAM = [
  {
    name: "Mara Lindqvist",
    email: "mara@northlight.example",
    role: "admin",
    description: "Admin at Northlight Roasters",
  },
  {
    name: "Ana Ribeiro",
    email: "ana@northlight.example",
    role: "sales",
    description: "Sales at Northlight Roasters",
  },
  {
    name: "Tom Okafor",
    email: "tom@northlight.example",
    role: "warehouse",
    description: "Warehouse at Northlight Roasters",
  },
  {
    name: "Yuki Brandt",
    email: "yuki@northlight.example",
    role: "production",
    description: "Production at Northlight Roasters",
  },
];

export const EMPTY_ROASTERY_ADMIN = {
  name: "Noor Haddad",
  email: "noor@firstcrack.example",
  role: "admin",
  description: "Admin of an empty roastery",
};

export const FORMER_EMPLOYEE = {
  name: "Piet de Wit",
  email: "piet@northlight.example",
  role: "sales",
  description: "Has no active roastery",
};

export const TEST_LOGINS = [
  ...DEMO_TEAM,
  EMPTY_ROASTERY_ADMIN,
  FORMER_EMPLOYEE,
];
