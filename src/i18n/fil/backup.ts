export const backup = {
  faults: {
    share: 'I-share ang error log',
    none: 'Walang naitalang error ang app.',
    notShared: 'Hindi ma-share ang log. Subukan ulit.',
  },
  age: {
    never: 'Wala pang backup file',
    today: 'Huling backup file: ngayon',
    yesterday: 'Huling backup file: kahapon',
    days: 'Huling backup file: {{days}} araw na',
    fine: 'Magtabi ng kopya sa labas ng device na ito.',
    overdue: 'Gumawa na ngayon. Nasa device na ito lang ang mga pinakabago mong record.',
    damaged: 'May sira ang bahagi ng talaan',
    damagedHint: 'Isara ang app at buksan ulit para ma-recover.',
  },
  exporting: {
    title: 'Gumawa ng backup',
    hint: 'Isang file ng lahat ng record, setting at litrato ng resibo. Wala itong password, kaya sa sarili mo lang ipadala.',
    action: 'I-export ang backup',
    made: 'Nagawa at na-check na ang backup file. Siguraduhing nakarating ito.',
    madeWithout:
      'Nagawa at na-check na ang backup file. Siguraduhing nakarating ito. Mga litrato ng resibo na wala na sa device: {{number}}.',
    failed: 'Walang nagawang backup file. Tingnan kung may space pa ang device, at subukan ulit.',
    share: 'I-share ulit',
    saveToFolder: 'I-save sa folder',
    savedToFolder: 'Nasa folder na iyon ang backup file.',
  },
  work: {
    name: {
      backup: 'Backup',
      report: 'Report',
      check: 'Check ng data',
      dailyCopy: 'Kopya araw-araw',
      secondCopy: 'Backup sa folder',
    },
    running: '{{name}}: {{number}}%',
    paused: 'Maghihintay sandali ang pag-save',
    pausedShort: 'Sandali',
    cancel: 'Itigil: {{name}}',
    ready: '{{name}}: handa na',
    done: '{{name}}: tapos na',
    failed: '{{name}}: pumalya',
    goOn: 'Puwede kang umalis sa screen na ito at magbenta pa. Huwag lang isara ang app.',
    notHandedOver: 'Nagawa ang file, pero hindi naipasa. Subukan ulit.',
  },
  second: {
    title: 'Pangalawang kopya, araw-araw',
    hint: 'Pumili ng folder sa SD card o USB, o folder na sini-sync ng ibang app. Maglalagay doon ang app ng na-check na backup araw-araw, at itatabi ang huling tatlo. Walang password ang mga ito.',
    impossible:
      'Hindi makapaglaan ng folder para sa app ang device na ito. Sa halip, mag-aalok magpadala ng backup pagkasara ng kaha.',
    choose: 'Pumili ng folder',
    change: 'Palitan ang folder',
    now: 'Kopyahin na',
    stop: 'Itigil',
    send: 'Ipadala ang backup',
    every: 'Araw-araw na bina-backup sa “{{name}}”',
    last: 'Huling nakopya at na-check: {{time}}',
    missing: 'Nawawala ang backup folder na “{{name}}”',
    missingHint: 'Ibalik ang card o USB, saka pindutin ang “Kopyahin na” sa Backup.',
    full: 'Puno o may sira ang backup folder na “{{name}}”',
    fullHint: 'Magbakante ng space doon, o pumili ng ibang folder sa Backup.',
    failed: 'Walang nagawang backup para sa “{{name}}”',
    failedHint: 'Pindutin ang “Kopyahin na” sa Backup para malaman kung bakit.',
  },
  restoring: {
    title: 'Mag-restore',
    hint: 'Papalitan ng backup ang lahat ng nasa device na ito. Makikita mo muna ang laman bago may mabago.',
    pick: 'I-restore mula sa backup',
    unreadable: 'Hindi mabasa ang file na iyan. Kopyahin ito sa device na ito at subukan ulit.',
    failed: 'Hindi natapos ang restore. Tingnan kung may space pa ang device, at subukan ulit.',
    unchanged: '{{reason}} Walang nagbago sa mga record mo.',
  },
  restored: {
    fresh: 'Na-restore na ang backup.',
    backedUp:
      'Na-restore ang {{name}} hanggang {{time}}. Para bumalik, buksan ang Iba pa, Backup, “Ginawa bago mag-restore”.',
    setAside:
      'Na-restore ang {{name}} hanggang {{time}}. Buo pa ang dating talaan sa Iba pa, Backup, “Itinabi”.',
    close: 'Isara ang abisong ito',
  },
  upgrade: {
    title: 'Ina-update ang talaan mo',
    hint: 'Isang beses lang ito, pagka-update ng app. Kung maputol, walang mawawala at uulit lang ito.',
  },
  setAside: {
    title: 'Itinabi',
    hint: 'Mga nasirang talaan na itinabi nang hindi ginalaw. Hindi ito mabubuksan ng app. Pindutin ang isa para ipadala sa makakatulong.',
  },
  preview: {
    title: 'I-restore ang backup na ito?',
    madeAt: 'Ginawa ang backup: {{time}}',
    confirm: 'Ipalit ang backup',
    confirmFresh: 'I-restore ito',
    losesNewer: 'Mas bagong record sa device na ito na mawawala: {{number}} ({{kinds}}).',
    losesOther:
      'Sa ibang station ang backup na ito. Mawawala ang lahat ng record ng {{name}} sa device na ito.',
    losesNothing: 'Walang nadagdag na record mula sa backup na ito. Mababawi ang anumang in-edit pagkatapos.',
    keptFirst: 'Iba-backup muna ang nandito ngayon, kaya puwede kang bumalik.',
    pinsStay: 'Hindi magbabago ang mga PIN at ang recovery code.',
    ownPinStays: 'Papasok ka gaya ng dati. Ang mga PIN sa backup ang gagamitin ng ibang profile.',
    flagged:
      'Mga record na hindi mabasa ang halaga: {{number}}. Lalabas ang bawat isa na ₱0.00, na may babala.',
    missingImages: 'Mga resibong walang litrato sa backup na ito: {{number}}.',
    setPin: 'Bagong PIN para sa may-ari',
    newPin: 'Bagong PIN ng may-ari',
  },
  records: {
    customers: 'Mga suki',
    products: 'Mga produkto',
    orders: 'Mga order',
    payments: 'Mga bayad',
    runs: 'Mga biyahe',
    remittances: 'Mga remit',
    expenses: 'Mga gastos',
    receipts: 'Mga resibo',
    maintenanceLogs: 'Mga service',
  },
  counted: '{{name}}: {{number}}',
  stage: {
    waiting: 'Naghahanda',
    snapshot: 'Inihahanda ang mga tala',
    reading: 'Binabasa ang mga record',
    sending: 'Kinokopya sa folder',
    writing: 'Isinusulat ang backup file',
    verifying: 'Binabasa ulit para ma-check',
    checking: 'Tsine-check ang backup',
    keeping: 'Bina-backup ang nandito ngayon',
    replacing: 'Nire-restore ang mga record',
    copying: 'Gumagawa ng reserbang kopya',
    upgrading: 'Ina-update ang mga record',
  },
  noneYet: 'Wala pa',
  keepOpen: 'Huwag isara ang app hanggang matapos ito.',
  percent: '{{number}}%',
  megabytes: '{{number}} MB',
  beforeRestore: {
    title: 'Ginawa bago mag-restore',
    empty: 'Bina-backup muna ng bawat restore ang papalitan nito. Ililista iyon dito para mabalikan mo.',
  },
  copies: {
    title: 'Kopya araw-araw',
    hint: 'Itinatabi ng app sa device na ito ang huling dalawa, at iaalok kapag nasira ang talaan. Mawawala rin ang mga ito kapag nawala ang device.',
    latest: 'Pinakabago: {{name}}, {{time}}',
  },
  recovery: {
    openElsewhere: 'Bukas sa ibang tab',
    databaseNewer: 'Luma na ang app para sa talaang ito',
    databaseDamaged: 'May sira ang talaan',
    noSpace: 'Kulang ang space para mabuksan ang talaan',
    now: 'I-recover na',
    failed: 'Hindi nabuksan ang talaan',
    failedHint: 'Walang nagbago sa mga record mo. Tingnan kung may space pa ang device, at subukan ulit.',
    copies: 'Bumalik sa kopya araw-araw',
    copy: 'Kopya noong {{time}}',
    noCopies: 'Walang kopya araw-araw na mabubuksan ng app na ito.',
    copyTitle: 'Bumalik sa kopyang ito?',
    copyHint: 'Kailangang ilagay ulit ang lahat ng itinala pagkatapos ng {{time}}.',
    copyConfirm: 'Gamitin ito',
    backups: 'Mag-restore ng backup',
    backup: 'Backup noong {{time}}',
    others: 'Iba pang paraan',
    openAnyway: 'Buksan pa rin',
    openAnywayHint: 'Para maisulat ang mga huling benta bago bumalik. Baka hindi gumana ang ilang screen.',
    startEmpty: 'Magsimula ng bagong talaan',
    startEmptyHint: 'Kung wala ka lang talagang kopya o backup.',
    emptyTitle: 'Magsimula ng bagong talaan?',
    emptyHint: 'Ise-set up mo ulit ang station, nang wala ang mga record nito.',
    setAside: 'Itatabi sa device na ito ang file na ayaw bumukas.',
    notRecovered: 'Hindi iyon natapos. Tingnan kung may space pa ang device, at subukan ulit.',
  },
};

export const backupRefusals = {
  databaseNewer:
    'Mas bagong version ng app ang nag-save ng talaang ito. I-update ang app, o kung nasa browser, paandarin ang Water Station Ledger sa computer na ito, saka subukan ulit.',
  databaseDamaged: 'Hindi mabasa ang bahagi ng talaan sa device na ito. Walang nabura.',
  damageFound:
    'May sira ang bahagi ng talaan sa device na ito. Isara ang app at buksan ulit para ma-recover.',
  copyDamaged: 'Sira rin ang kopyang iyan. Pumili ng iba, o ng backup file.',
  openElsewhere: 'Bukas ang talaan sa ibang tab. Iyon ang gamitin, o isara iyon at subukan ulit.',
  notABackup:
    'Hindi ito backup ng Water Station Ledger, o masyado nang sira para mabasa. Sumubok ng ibang file.',
  backupRepacked:
    'Nasa loob ng ibang zip ang backup na ito, o na-zip ulit nang may password o sa kakaibang paraan. Piliin ang mismong .akback file.',
  backupDamaged: 'Sira ang backup na ito at hindi mabasa. Subukan ang ibang kopya nito.',
  backupCutShort: 'Putol ang backup na ito: wala ang dulo. I-download o kopyahin ulit.',
  backupNewer: 'Mas bagong version ng app ang gumawa ng backup na ito. I-update ang app, saka i-restore.',
  backupTooLarge:
    'Masyadong malaki ang backup na ito. Hanggang 4 GB lahat, 2 GB na record, 65,000 litrato at 64 MB kada litrato lang.',
  backupUnknownRecords:
    'Puno ang backup na ito ng mga record na hindi kilala ng app, kaya hindi ito gawa ng app na ito. Gumamit ng iba.',
  backupUnsafeName:
    'May file sa backup na ito na hindi ligtas ang pangalan, kaya hindi ito gawa ng app na ito. Gumamit ng iba.',
  backupCountsDiffer:
    'Hindi tugma ang dami ng record sa backup na ito sa nakalista rito ({{collection}}). Subukan ang ibang kopya nito.',
  backupBadRecord:
    'May record sa backup na ito na hindi mabasa ({{collection}} {{id}}, “{{field}}”). Subukan ang ibang kopya nito.',
  backupBrokenLink:
    'May tinutukoy na record ang backup na ito na wala rito ({{collection}} {{id}}). Subukan ang ibang kopya nito.',
  backupLacksImage:
    'May nawawalang litrato ng resibo sa backup na ito ({{name}}). Subukan ang ibang kopya nito.',
  backupNoOwner:
    'Walang profile ng may-ari sa backup na ito, kaya walang makakapamahala ng station. Gumamit ng iba.',
  noSpace: 'Kulang ang space sa device na ito. Magbakante ng kahit {{megabytes}} MB at subukan ulit.',
  ledgerTooLarge:
    'Masyadong malaki ang talaan para sa isang backup file. Hanggang 4 GB at 65,000 litrato lang.',
  backupUnverified:
    'Hindi tama ang pagkakabasa sa ginawang backup ng device na ito, kaya hindi ito itinabi. Gamitin ang “I-check ang data”, saka subukan ulit.',
  folderCopyFailed:
    'Hindi buo ang file na nakarating sa folder. Tingnan kung may space pa ito, at subukan ulit.',
  folderMissing: 'Hindi mabuksan ang backup folder. Ibalik ang card o USB, o piliin ulit ang folder.',
  cancelled: 'Kinansela.',
};
