export const districts = {
  title: 'Districts',
};
