import {CLIENTS, PROS} from '../cast.js';

// The phone number is in a range reserved for fiction.
const CLINIC = {clinicName: 'Demo Physio Clinic', clinicPhone: '020 7946 0123'};

export default function addTeamStory({people, at}) {
  at(PROS.maya.joined, '09:00', async () => {
    const {maya, jonas} = people;
    for (const key of Object.keys(PROS)) await people[key].patch('/me', CLINIC);
    await maya.post('/team', {name: CLINIC.clinicName});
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
