export const tabs = {
  home: 'Home',
  complaints: 'Complaints',
  more: 'More',
};
