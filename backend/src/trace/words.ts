const en = {
  title: 'Where this fish comes from',
  batch: 'Batch',
  origin: 'Origin',
  region: 'Farmed in',
  stocked: 'Stocked',
  harvested: 'Harvested',
  notHarvested: 'No harvest of this batch is recorded yet.',
  allClear: 'Harvested with every withdrawal completed.',
  breach: 'Fish of this batch were harvested before a withdrawal period or quarantine had ended.',
  duringHold: 'during a waiting period',
  onlyUpTo: 'This page covers only the fish harvested up to',
  health: 'Health treatments',
  noHealth: 'No vaccine, treatment or quarantine is recorded for these fish.',
  kind: { vaccine: 'Vaccine', treatment: 'Treatment', quarantine: 'Quarantine' },
  status: {
    completed: 'Withdrawal completed before harvest',
    broken: 'Harvested before its waiting period had ended',
    ended: 'Its waiting period has ended',
    running: 'Its waiting period has not ended',
  },
  noEnd: 'no end recorded',
  releasedOn: 'End of its waiting period:',
  fromHarvest: 'Applies only to fish harvested from',
  feeds: 'Feed',
  noFeeds: 'No feed is recorded for these fish.',
  footer: 'From the farm’s own records, kept with AquaFarm.',
  revoked: {
    title: 'This code is no longer valid',
    hint: 'The farm has withdrawn it. Ask the seller about this fish.',
  },
  unknown: { title: 'This code is not known', hint: 'Scan it again, or check that the whole link was copied.' },
};

const fr: typeof en = {
  title: 'D’où vient ce poisson',
  batch: 'Lot',
  origin: 'Origine',
  region: 'Lieu d’élevage',
  stocked: 'Empoissonnement',
  harvested: 'Récolte',
  notHarvested: 'Aucune récolte de ce lot n’est encore enregistrée.',
  allClear: 'Récolté dans le respect de tous les délais d’attente.',
  breach: 'Des poissons de ce lot ont été récoltés avant la fin d’un délai d’attente ou d’une quarantaine.',
  duringHold: 'pendant un délai d’attente',
  onlyUpTo: 'Cette page ne concerne que les poissons récoltés jusqu’au',
  health: 'Soins',
  noHealth: 'Aucun vaccin, traitement ni quarantaine n’est enregistré pour ces poissons.',
  kind: { vaccine: 'Vaccin', treatment: 'Traitement', quarantine: 'Quarantaine' },
  status: {
    completed: 'Délai d’attente respecté avant la récolte',
    broken: 'Récolté avant la fin de ce délai d’attente',
    ended: 'Ce délai d’attente est écoulé',
    running: 'Ce délai d’attente court toujours',
  },
  noEnd: 'sans date de fin',
  releasedOn: 'Fin de ce délai le',
  fromHarvest: 'Ne concerne que les poissons récoltés à partir du',
  feeds: 'Alimentation',
  noFeeds: 'Aucun aliment n’est enregistré pour ces poissons.',
  footer: 'D’après les registres de la ferme, tenus avec AquaFarm.',
  revoked: { title: 'Ce code n’est plus valide', hint: 'La ferme l’a retiré. Renseignez-vous auprès du vendeur.' },
  unknown: { title: 'Ce code est inconnu', hint: 'Scannez-le à nouveau, ou vérifiez que le lien est complet.' },
};

export const WORDS = { en, fr };
export type Language = keyof typeof WORDS;

/** The language that an Accept-Language header likes best. English if it names neither. */
export function chooseLanguage(header: string = ''): Language {
  const wishes = header.split(',').flatMap((wish) => {
    const [, language, quality = '1'] =
      /^\s*(en|fr)(?:-[\w-]+)?\s*(?:;\s*q=([\d.]+))?\s*$/.exec(wish.toLowerCase()) ?? [];
    return language && Number(quality) > 0 ? { language: language as Language, quality: Number(quality) } : [];
  });
  return wishes.sort((a, b) => b.quality - a.quality)[0]?.language ?? 'en';
}
