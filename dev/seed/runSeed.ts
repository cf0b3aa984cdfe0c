import { seedDemoData } from './seedDemoData';

seedDemoData().then(
  () => console.log('Seeded the demo governorate.'),
  (error: unknown) => {
    console.error(
      'Seeding failed. It needs the emulators that `npm run dev` starts.',
      error,
    );
    process.exitCode = 1;
  },
);
