export const TEST_EMAILS = {
  office: 'office@example.com',
  partTime: 'parttime@example.com',
  publicServant: 'public@example.com',
};

export const TEST_PASSWORD = 'nokori-dev';
