import { LANGUAGES } from '../../../domain/language';
import { requireRoute, ROUTES } from '../../../functions/src/open311/routes';
import { getShareResponse } from '../../../functions/src/sharing/getShareResponse';
import { seedAnnouncement } from '../../fixtures/announcements';
import {
  buildRefNo,
  buildStoredPhoto,
  OWNER_NAME,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { getComplaintId } from '../../fixtures/duplicates';
import { seedPost } from '../../fixtures/lostFound';
import { setUpOpen311 } from './setUpOpen311';

const { server, sendRequest } = setUpOpen311();

const PUBLIC_TEXT = 'published';
const PRIVATE_TEXT = 'confidential';
const PRIVATE_YEAR = '2099';
const PRIVATE_TIME = new Date(`${PRIVATE_YEAR}-06-01`);
const PRIVATE_CONTENT = {
  title: PRIVATE_TEXT,
  description: PRIVATE_TEXT,
  attachments: [buildStoredPhoto(PRIVATE_TEXT)],
};

/** Only the first is public, and each of its private fields has a recognisable value. */
const COMPLAINTS = [
  {
    description: PUBLIC_TEXT,
    addressNote: PRIVATE_TEXT,
    draftId: PRIVATE_TEXT,
    moderationReason: PRIVATE_TEXT,
    attachments: [
      buildStoredPhoto(PRIVATE_TEXT),
      { ...buildStoredPhoto(`${PRIVATE_TEXT}-video`), kind: 'video' },
      buildStoredPhoto(PUBLIC_TEXT),
    ],
    hiddenAttachmentIds: [PRIVATE_TEXT],
    assigneeId: 'officer-roads',
    primaryComplaintId: getComplaintId(2),
    dueLocalDate: `${PRIVATE_YEAR}-06-01`,
    dueAt: PRIVATE_TIME,
    updatedAt: PRIVATE_TIME,
    modifiedAt: PRIVATE_TIME,
  },
  { ...PRIVATE_CONTENT, isPublic: false },
  { ...PRIVATE_CONTENT, hidden: true },
  { ...PRIVATE_CONTENT, status: 'withdrawn' },
];
const REF_NOS = COMPLAINTS.map((_, index) => buildRefNo(index + 1));

const OPEN311_PATHS = [
  'discovery',
  'services',
  'services/roads-pothole',
  'requests',
  ...REF_NOS.map(refNo => `requests/${refNo}`),
]
  .flatMap(resource => [`${resource}.xml`, `${resource}.json`])
  .concat('requests.geojson');
const FILTERS = [
  '',
  `service_request_id=${REF_NOS.join()}`,
  'updated_after=2000-01-01T00:00:00Z',
];

beforeEach(() => writeComplaints(server, COMPLAINTS));

async function readOpen311(language) {
  const responses = await Promise.all(
    OPEN311_PATHS.flatMap(path =>
      FILTERS.map(filter =>
        sendRequest(`${path}?extensions=true&lang=${language}&${filter}`),
      ),
    ),
  );
  return JSON.stringify(responses);
}

/** Resolves to the paths of a public post, a hidden post and an announcement. */
async function seedSharedItems() {
  const { postId } = await seedPost(server, { owner: 'citizen-b' });
  const hiddenPost = await seedPost(server, { title: PRIVATE_TEXT });
  await server.callFunction('admin', 'setLostFoundPostHidden', {
    ...hiddenPost,
    hidden: true,
    moderationReason: PRIVATE_TEXT,
  });
  const { announcementId } = await seedAnnouncement(server);
  return [
    `/posts/${postId}`,
    `/posts/${hiddenPost.postId}`,
    `/announcements/${announcementId}`,
  ];
}

async function readSharePages(itemPaths, language) {
  const complaintPaths = COMPLAINTS.flatMap((_, index) =>
    [
      '',
      `/photos/${PRIVATE_TEXT}.jpg`,
      `/photos/${PRIVATE_TEXT}-video.jpg`,
    ].map(suffix => `/complaints/${getComplaintId(index + 1)}${suffix}`),
  );
  const responses = await Promise.all(
    [...itemPaths, ...complaintPaths].map(path =>
      getShareResponse(server.createContext(), path, language),
    ),
  );
  return responses.map(({ content }) => content).join();
}

async function listPrivateValues(text) {
  const identities = (await server.readCollection('users')).flatMap(
    ({ id, phone, displayName }) => [id, phone, displayName],
  );
  return [
    ...identities,
    ...REF_NOS.slice(1),
    OWNER_NAME,
    PRIVATE_TEXT,
    `${PRIVATE_YEAR}-`,
    ` ${PRIVATE_YEAR}`,
    'mem://',
    'channel',
    'is_urgent',
  ].filter(value => text.includes(value));
}

test('OPEN311_PATHS covers every GET route', () => {
  const coveredRoutes = OPEN311_PATHS.map(
    path => requireRoute('GET', `/v2/${path}`).route,
  );

  expect(new Set(coveredRoutes)).toEqual(
    new Set(ROUTES.filter(({ method }) => method === 'GET')),
  );
});

test.each(LANGUAGES)(
  'no keyless Open311 response with lang=%s has a private value',
  async language => {
    const text = await readOpen311(language);

    expect(text).toContain(PUBLIC_TEXT);
    expect(await listPrivateValues(text)).toEqual([]);
  },
);

test.each(LANGUAGES)(
  'no shared page or photo with lang=%s has a private value',
  async language => {
    const itemPaths = await seedSharedItems();

    const text = await readSharePages(itemPaths, language);

    expect(text).toContain(PUBLIC_TEXT);
    expect(text).toContain('Brown leather wallet');
    expect(await listPrivateValues(text)).toEqual([]);
  },
);

test.each(REF_NOS.slice(1))(
  'the unpublished %s has the response of an absent request',
  async refNo => {
    const absentResponse = await sendRequest(`requests/${buildRefNo(99)}.json`);

    const response = await sendRequest(`requests/${refNo}.json`);

    expect(response).toEqual({ ...absentResponse, status: 404 });
  },
);

test('updated_after does not reveal the time of a private change', async () => {
  const { json } = await sendRequest(
    `requests.json?updated_after=${PRIVATE_YEAR}-01-01T00:00:00Z`,
  );

  expect(json).toEqual([]);
});
