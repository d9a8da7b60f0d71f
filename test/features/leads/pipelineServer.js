import { subMinutes } from 'date-fns';

import { buildContactSummary, buildPage, createId, mockListRoute, mockRoute } from '../../support';
import { DM_SENT, STAGES } from '../stages/builders';

export function buildLead(handle, { ageMinutes = 5, ...overrides } = {}) {
  const contact = buildContactSummary({ handle });
  const time = subMinutes(Date.now(), ageMinutes + 0.5).toISOString();
  return {
    id: createId(),
    contactId: contact.id,
    stageId: DM_SENT.id,
    source: 'dm',
    keyword: null,
    createdAt: time,
    stageChangedAt: time,
    contact,
    tags: [],
    lastEvent: null,
    ...overrides,
  };
}

/** Serves the pipeline routes from `server.leads`, which a test may replace. */
export function mockPipelineServer(leads) {
  const server = { leads };

  const findLeads = ({ stageId, source, tag }) =>
    server.leads.filter(
      (lead) =>
        lead.stageId === stageId &&
        (!source || lead.source === source) &&
        (!tag || lead.tags.includes(tag)),
    );

  server.applyMove = ({ leadIds, stageId, stageChangedAt }) => {
    const now = new Date().toISOString();
    server.leads = server.leads.map((lead) =>
      leadIds.includes(lead.id)
        ? { ...lead, stageId, stageChangedAt: stageChangedAt?.[lead.id] ?? now }
        : lead,
    );
    return buildPage(server.leads.filter((lead) => leadIds.includes(lead.id)));
  };

  mockListRoute('/leads', ({ query }) => findLeads(query));
  mockRoute('GET /stages', ({ query }) =>
    buildPage(
      STAGES.map((stage) => ({
        ...stage,
        leadCount: findLeads({ ...query, stageId: stage.id }).length,
      })),
    ),
  );
  mockRoute('GET /tags', ({ query }) => {
    const names = [...new Set(server.leads.flatMap((lead) => lead.tags))];
    return buildPage(names.filter((name) => name.includes(query.query)).map((name) => ({ name })));
  });
  server.moveRequests = mockRoute('PATCH /leads', ({ body }) => server.applyMove(body));
  return server;
}
