import { formatDate, formatMoney } from '../../../src/locales/format.js';

function formatLeaseTerms({ landlord, lease, residence, tenantName }) {
  const { locale } = landlord;
  return {
    landlord: `${landlord.name}, ${landlord.address.replace('\n', ', ')}`,
    tenant: tenantName,
    dwelling: `${lease.unitLabel}, ${residence.name}, ${residence.address.replace('\n', ', ')}`,
    startDate: formatDate(lease.startDate, locale),
    rent: formatMoney(lease.rentCents, locale),
    serviceCharges: formatMoney(lease.serviceChargesCents, locale),
    dueDay: lease.rentDueDay,
  };
}

export function buildEnglishLease(tenancy) {
  const terms = formatLeaseTerms(tenancy);
  return {
    issuer: tenancy.landlord,
    title: 'Residential lease',
    sections: {
      '1. Parties': [
        `The landlord: ${terms.landlord}.`,
        `The tenant: ${terms.tenant}.`,
        'Where several tenants sign, each is jointly and severally liable for every obligation of this lease.',
      ],
      '2. The dwelling': [
        `${terms.dwelling}.`,
        'The dwelling is let unfurnished, as the tenant’s main residence. It has a fitted kitchen, a bathroom, collective heating and a fibre connection.',
        'The tenant shares the use of the lift, the courtyard, the bin store and the bike room.',
      ],
      '3. Term': [
        `The lease starts on ${terms.startDate} and runs for three years. Unless either party gives notice, it is renewed for the same term on the same conditions.`,
      ],
      '4. Rent': [
        `The monthly rent is ${terms.rent}, payable on day ${terms.dueDay} of each month. The landlord provides a receipt for every payment, free of charge.`,
        'The rent may be revised once a year, on the anniversary of the lease, by no more than the change in the rent reference index.',
      ],
      '5. Service charges': [
        `The tenant pays ${terms.serviceCharges} a month on account of water, heating, the lift and the cleaning of shared areas.`,
        'The account is settled once a year. The landlord sends a breakdown one month beforehand and keeps the invoices available for six months.',
      ],
      '6. Deposit': [
        `The deposit is ${terms.rent}. It is returned within one month of the keys when the move-out inspection matches the move-in inspection, and otherwise within two months, less any justified deduction.`,
      ],
      '7. Inspections': [
        'The parties inspect the dwelling together when the keys are handed over and when they are returned. The tenant may ask to add to the move-in report within ten days and, for the heating, during the first month of the heating season.',
      ],
      '8. The landlord’s obligations': [
        'The landlord delivers a decent dwelling in good repair, ensures its peaceful enjoyment, and carries out every repair that is not routine upkeep.',
        'Except in an emergency, the landlord gives written notice before any work or visit.',
      ],
      '9. The tenant’s obligations': [
        'The tenant pays the rent and charges when due, sees to routine upkeep and minor repairs, and reports any leak or fault without delay.',
        'The tenant does not alter or sublet the dwelling without the landlord’s written consent, and follows the building’s rules, including quiet hours from 22:00 to 07:00.',
      ],
      '10. Insurance': [
        'The tenant insures the dwelling against fire, explosion and water damage, and sends the landlord a certificate on moving in and every year after that.',
      ],
      '11. Notice': [
        'The tenant may leave at any time with one month’s written notice.',
        'The landlord may give notice only for the end of the term, at least six months ahead, in order to sell, to live in the dwelling, or for another legitimate and serious reason.',
      ],
      '12. Appendices': [
        'The energy certificate, the move-in inspection and the building’s rules form part of this lease.',
      ],
    },
  };
}

export function buildFrenchLease(tenancy) {
  const terms = formatLeaseTerms(tenancy);
  return {
    issuer: tenancy.landlord,
    title: 'Contrat de location',
    locale: 'fr',
    sections: {
      'I. Désignation des parties': [
        `Le bailleur : ${terms.landlord}.`,
        `Le locataire : ${terms.tenant}.`,
      ],
      'II. Objet du contrat': [
        `${terms.dwelling}.`,
        'Le logement, d’une surface habitable de 58 m², est loué nu à usage de résidence principale. Il comprend un séjour avec cuisine ouverte, une chambre en mezzanine et une salle d’eau.',
      ],
      'III. Prise d’effet et durée': [
        `Le contrat prend effet le ${terms.startDate} pour trois ans. À défaut de congé, il est reconduit tacitement aux mêmes conditions.`,
      ],
      'IV. Conditions financières': [
        `Le loyer mensuel est de ${terms.rent}, auquel s’ajoute une provision sur charges de ${terms.serviceCharges}. Il est payable le ${terms.dueDay} de chaque mois.`,
        'Le loyer est révisé chaque année selon l’indice de référence des loyers. Les charges font l’objet d’une régularisation annuelle.',
      ],
      'V. Dépôt de garantie': [
        `Le dépôt de garantie est de ${terms.rent}. Il est restitué dans le mois qui suit la remise des clés lorsque l’état des lieux de sortie est conforme à celui d’entrée.`,
      ],
      'VI. Obligations des parties': [
        'Le bailleur délivre un logement décent et prend en charge les réparations autres que locatives.',
        'Le locataire use paisiblement des lieux, en assure l’entretien courant et justifie chaque année d’une assurance contre les risques locatifs.',
      ],
      'VII. Congé': [
        'Le locataire peut donner congé à tout moment avec un préavis d’un mois. Le bailleur peut donner congé pour le terme du contrat avec un préavis de six mois.',
      ],
    },
  };
}

export function buildParkingAmendment(tenancy) {
  const terms = formatLeaseTerms(tenancy);
  return {
    issuer: tenancy.landlord,
    title: 'Amendment to the lease',
    sections: {
      '1. Parties': [`The landlord: ${terms.landlord}.`, `The tenant: ${terms.tenant}.`],
      '2. Purpose': [
        `This amendment adds a parking space to the lease of ${terms.dwelling}, which started on ${terms.startDate}.`,
      ],
      '3. The parking space': [
        'Space no. 14 is on the first basement level and measures 2.4 m by 5 m. The entrance has a height limit of 1.9 m.',
        'The tenant receives one remote control for the gate, to be returned with the keys.',
      ],
      '4. Start date': ['The space is available from the first day of the month after signature.'],
      '5. Rent': [
        'The rent for the space is 45.00 € a month, payable with the rent of the dwelling and revised on the same date. No further deposit is due.',
      ],
      '6. Use': [
        'The space is for one insured private car or motorcycle. It may not be sublet or used for storage, washing or repairs.',
        'Electric vehicles may be charged only at a point that the landlord has approved.',
      ],
      '7. Giving up the space': [
        'The tenant may give up the space with one month’s written notice and keep the dwelling. In any case this amendment ends with the lease.',
      ],
      '8. Other terms': ['Every other term of the lease is unchanged.'],
    },
  };
}

export function buildEnergyCertificate(tenancy) {
  return {
    issuer: {
      name: 'Diagnostics des Deux Rives',
      address: '7 cours Gambetta\n69003 Lyon',
      primaryColor: '#4D9A3F',
    },
    title: 'Energy performance certificate',
    sections: {
      Dwelling: [`${formatLeaseTerms(tenancy).dwelling}.`, 'Living area: 46 m². Built in 1998.'],
      'Energy class C': [
        'Primary energy use: 142 kWh per m² a year.',
        'Greenhouse gas emissions: 21 kg of CO₂ per m² a year.',
      ],
      'Estimated yearly cost': [
        'Between 640 € and 890 €: heating 58%, hot water 31%, lighting and ventilation 11%.',
      ],
      'Building fabric': [
        'Walls: concrete with 8 cm of interior insulation. Windows: double glazing in PVC frames, with roller shutters.',
      ],
      Equipment: [
        'Collective gas condensing boiler, radiators with thermostatic valves, and humidity-controlled mechanical ventilation.',
      ],
      'Using less energy': [
        'Heat living areas to 19 °C and bedrooms to 17 °C. Close the shutters at night in winter and during the day in summer.',
        'Keep the air inlets above the windows clear, and dust them twice a year.',
      ],
      Validity: ['This certificate is valid for ten years from the survey.'],
    },
  };
}
