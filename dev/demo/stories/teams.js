import {CLIENTS, PROS} from '../cast.js';

export default function addTeamStory({people, at}) {
  at(PROS.maya.joined, '09:00', async () => {
    const {maya, jonas} = people;
    await maya.post('/team', {name: 'Riverside Physio'});
    const {team} = await maya.post('/team/invites', {email: jonas.email});
    await jonas.post(`/team/invites/${team.invites[0].id}/accept`);
  });

  at(CLIENTS.sam.joined, '06:10', () =>
    people.maya.post(`/clients/${people.sam.clientId}/care-team`, {
      proId: people.jonas.id,
    }),
  );

  at(2, '09:00', () =>
    people.maya.post('/team/invites', {email: 'lena@demo.example'}),
  );
}
