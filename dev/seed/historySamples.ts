interface SampleSite {
  districtId: string;
  /** Completes a problem's `subject` to a title. */
  phrase: string;
  lat: number;
  lng: number;
}

interface SampleProblem {
  subject: string;
  description: string;
  resolutionNote: string;
}

export const SAMPLE_SITES: SampleSite[] = [
  { districtId: 'seeb', phrase: 'قرب سوق الخوض', lat: 23.6291, lng: 58.1985 },
  {
    districtId: 'seeb',
    phrase: 'في الحيل الشمالية',
    lat: 23.6452,
    lng: 58.2295,
  },
  {
    districtId: 'seeb',
    phrase: 'عند مدخل المعبيلة',
    lat: 23.6561,
    lng: 58.1238,
  },
  {
    districtId: 'seeb',
    phrase: 'في الموالح الجنوبية',
    lat: 23.6005,
    lng: 58.2348,
  },
  {
    districtId: 'seeb',
    phrase: 'قرب كورنيش السيب',
    lat: 23.6812,
    lng: 58.1824,
  },
  {
    districtId: 'seeb',
    phrase: 'في الخوض السادسة',
    lat: 23.6118,
    lng: 58.1702,
  },
  { districtId: 'seeb', phrase: 'في سور آل حديد', lat: 23.6921, lng: 58.1503 },
  {
    districtId: 'seeb',
    phrase: 'في الحيل الجنوبية',
    lat: 23.6247,
    lng: 58.2176,
  },
  { districtId: 'bawshar', phrase: 'في الأنصب', lat: 23.5502, lng: 58.3461 },
  {
    districtId: 'bawshar',
    phrase: 'في العذيبة الشمالية',
    lat: 23.5998,
    lng: 58.3712,
  },
  {
    districtId: 'bawshar',
    phrase: 'قرب شاطئ الغبرة',
    lat: 23.6041,
    lng: 58.3958,
  },
  {
    districtId: 'bawshar',
    phrase: 'في الخوير الجنوبية',
    lat: 23.5862,
    lng: 58.4297,
  },
  {
    districtId: 'bawshar',
    phrase: 'في مدينة السلطان قابوس',
    lat: 23.5961,
    lng: 58.4552,
  },
  { districtId: 'bawshar', phrase: 'في غلا', lat: 23.5716, lng: 58.3684 },
  {
    districtId: 'bawshar',
    phrase: 'في مرتفعات بوشر',
    lat: 23.5579,
    lng: 58.4106,
  },
  { districtId: 'muttrah', phrase: 'قرب سوق مطرح', lat: 23.6198, lng: 58.5641 },
  {
    districtId: 'muttrah',
    phrase: 'في الوادي الكبير',
    lat: 23.5779,
    lng: 58.5662,
  },
  { districtId: 'muttrah', phrase: 'في دارسيت', lat: 23.6172, lng: 58.5408 },
  { districtId: 'muttrah', phrase: 'في الوطية', lat: 23.6052, lng: 58.5113 },
  {
    districtId: 'muttrah',
    phrase: 'خلف محطة حافلات روي',
    lat: 23.5951,
    lng: 58.5468,
  },
  {
    districtId: 'amerat',
    phrase: 'في مدينة النهضة',
    lat: 23.4842,
    lng: 58.4961,
  },
  { districtId: 'amerat', phrase: 'في المحج', lat: 23.5213, lng: 58.5147 },
  {
    districtId: 'amerat',
    phrase: 'قرب سوق العامرات',
    lat: 23.5064,
    lng: 58.4985,
  },
];

export const PROBLEMS_BY_CATEGORY_ID: Record<string, SampleProblem[]> = {
  'roads-pothole': [
    {
      subject: 'حفرة وسط الشارع',
      description: 'تتسع الحفرة كل يوم، وتنحرف السيارات لتفاديها.',
      resolutionNote: 'رُدمت الحفرة وأُعيد رصف الموضع.',
    },
    {
      subject: 'تشققات في الإسفلت',
      description: 'تمتد التشققات نحو خمسين مترًا، وبدأ الحصى يتطاير منها.',
      resolutionNote: 'كُشط المقطع المتضرر وأُعيد رصفه.',
    },
    {
      subject: 'حفرية تُركت دون رصف',
      description: 'انتهت أعمال التمديد منذ أسابيع، وبقي مكانها ترابًا.',
      resolutionNote: 'أعاد المقاول رصف موضع الحفرية.',
    },
    {
      subject: 'تآكل حافة الطريق',
      description: 'جرفت الأمطار حافة الطريق، فلا يتسع لسيارتين.',
      resolutionNote: 'دُعمت الحافة وأُعيد رصفها.',
    },
  ],
  'roads-pavement': [
    {
      subject: 'بلاط رصيف مخلوع',
      description: 'يتحرك البلاط تحت الأقدام، وتعثر فيه أكثر من شخص.',
      resolutionNote: 'أُعيد تثبيت البلاط واستُبدل المكسور منه.',
    },
    {
      subject: 'جذور ترفع الرصيف',
      description: 'ارتفع الرصيف حتى تعذر مرور عربات الأطفال.',
      resolutionNote: 'قُلّمت الجذور وسُوّي الرصيف.',
    },
  ],
  'roads-sign': [
    {
      subject: 'خطوط عبور باهتة',
      description: 'لم تعد خطوط المشاة تُرى، فلا يتوقف السائقون عندها.',
      resolutionNote: 'أُعيد طلاء خطوط العبور.',
    },
    {
      subject: 'مطب دون لوحة تحذير',
      description: 'يفاجئ المطب السائقين ليلًا، وليس قبله أي تنبيه.',
      resolutionNote: 'رُكبت لوحتا تحذير وطُلي المطب.',
    },
  ],
  'roads-flooding': [
    {
      subject: 'مياه أمطار تغلق الشارع',
      description:
        'لم تُصرف المياه منذ الليل، ولا تستطيع السيارات الصغيرة العبور.',
      resolutionNote: 'شُفطت المياه ونُظفت فتحات التصريف.',
    },
  ],
  'roads-other': [
    {
      subject: 'رمال تغطي المسار',
      description: 'زحفت الرمال على المسار الأيمن بعد الرياح الأخيرة.',
      resolutionNote: 'أُزيلت الرمال عن الطريق.',
    },
  ],
  'water-leak': [
    {
      subject: 'تسرب تحت الرصيف',
      description: 'تخرج مياه نظيفة من بين البلاط طوال اليوم.',
      resolutionNote: 'استُبدلت الوصلة التالفة وتوقف التسرب.',
    },
    {
      subject: 'تسرب عند عداد المياه',
      description: 'يقطر الماء من صندوق العداد، وابتل الجدار حوله.',
      resolutionNote: 'استُبدل صمام العداد.',
    },
    {
      subject: 'محبس يسرّب المياه',
      description: 'غرفة المحبس ممتلئة، وتفيض المياه منها إلى الشارع.',
      resolutionNote: 'أُصلح المحبس وجُففت غرفته.',
    },
  ],
  'water-sewage': [
    {
      subject: 'طفح غرفة تفتيش',
      description: 'تفيض مياه الصرف أمام المنازل، والرائحة لا تُحتمل.',
      resolutionNote: 'سُلّك الخط وعُقّم الموقع.',
    },
    {
      subject: 'انسداد خط الصرف',
      description: 'ترتد المياه إلى مصارف عدة منازل في السكة نفسها.',
      resolutionNote: 'أُزيل الانسداد وغُسل الخط.',
    },
  ],
  'water-burst': [
    {
      subject: 'كسر في خط المياه',
      description: 'تندفع المياه بقوة، وانقطعت عن المنازل المجاورة.',
      resolutionNote: 'أُصلح الكسر وعادت المياه.',
    },
  ],
  'lighting-outage': [
    {
      subject: 'أعمدة إنارة مطفأة',
      description: 'الشارع مظلم تمامًا بعد المغرب منذ عدة أيام.',
      resolutionNote: 'أُصلح الكابل المغذي وعادت الإنارة.',
    },
    {
      subject: 'مصباح يومض طوال الليل',
      description: 'يضيء المصباح وينطفئ دون توقف، ويزعج السكان.',
      resolutionNote: 'استُبدل المصباح.',
    },
    {
      subject: 'إنارة تعمل نهارًا',
      description: 'تبقى الأعمدة مضاءة حتى الظهر كل يوم.',
      resolutionNote: 'أُعيد ضبط مؤقت التشغيل.',
    },
  ],
  'lighting-pole': [
    {
      subject: 'عمود إنارة مائل',
      description: 'مال العمود بعد أن صدمته مركبة، ونخشى سقوطه.',
      resolutionNote: 'استُبدل العمود وقاعدته.',
    },
  ],
  'lighting-wires': [
    {
      subject: 'أسلاك مكشوفة أسفل عمود',
      description: 'غطاء العمود مفقود، والأسلاك في متناول الأطفال.',
      resolutionNote: 'عُزلت الأسلاك ورُكب غطاء جديد.',
    },
  ],
  'waste-bin': [
    {
      subject: 'حاوية لم تُفرغ',
      description: 'امتلأت الحاوية منذ ثلاثة أيام، وتتكدس الأكياس حولها.',
      resolutionNote: 'أُفرغت الحاوية ونُظف ما حولها.',
    },
    {
      subject: 'حاوية دون غطاء',
      description: 'تبعثر القطط والرياح محتويات الحاوية كل ليلة.',
      resolutionNote: 'استُبدلت الحاوية.',
    },
    {
      subject: 'الحاويات لا تكفي',
      description: 'تخدم حاوية واحدة أكثر من عشرين منزلًا، فتمتلئ قبل الظهر.',
      resolutionNote: 'أُضيفت حاويتان.',
    },
  ],
  'waste-dumping': [
    {
      subject: 'مخلفات بناء في أرض فضاء',
      description: 'تفرغ شاحنات حمولتها ليلًا في الأرض المجاورة للمنازل.',
      resolutionNote: 'رُفعت المخلفات ووُضعت لوحة تحذير.',
    },
    {
      subject: 'أثاث قديم على الرصيف',
      description: 'تُركت أرائك وخزائن على الرصيف منذ أسبوع.',
      resolutionNote: 'رُفع الأثاث.',
    },
  ],
  'parks-playground': [
    {
      subject: 'أرجوحة مكسورة',
      description: 'انقطعت إحدى السلسلتين، وما زال الأطفال يستعملونها.',
      resolutionNote: 'استُبدلت الأرجوحة وفُحصت بقية الألعاب.',
    },
    {
      subject: 'أرضية ألعاب ممزقة',
      description: 'انكشفت الخرسانة عند نهاية الزحليقة.',
      resolutionNote: 'جُددت الأرضية المطاطية.',
    },
  ],
  'parks-trees': [
    {
      subject: 'أغصان تحجب الرؤية',
      description: 'تتدلى الأغصان عند المنعطف، فلا تُرى السيارات القادمة.',
      resolutionNote: 'قُلّمت الأشجار.',
    },
    {
      subject: 'رشاش ري مكسور',
      description: 'يرش الماء على الشارع، وجفّ العشب حوله.',
      resolutionNote: 'استُبدل الرشاش وضُبط اتجاهه.',
    },
  ],
  'health-pests': [
    {
      subject: 'بعوض حول مياه راكدة',
      description: 'يكثر البعوض مساءً، ولا نستطيع الجلوس خارج المنزل.',
      resolutionNote: 'رُدم تجمّع المياه ورُشت المنطقة.',
    },
    {
      subject: 'قوارض بين المنازل',
      description: 'نرى الفئران كل ليلة قرب الأسوار والحاويات.',
      resolutionNote: 'وُضعت مصائد، وستُتابع أسبوعيًا.',
    },
  ],
  'health-food': [
    {
      subject: 'أغذية منتهية في بقالة',
      description: 'وجدت ألبانًا معروضة بعد انتهاء صلاحيتها.',
      resolutionNote: 'فُتش المحل وأُتلفت المواد المنتهية.',
    },
  ],
  'water-outage': [
    {
      subject: 'انقطاع المياه عن المنازل',
      description: 'لم تصل المياه منذ مساء أمس، وفرغت الخزانات.',
      resolutionNote: 'فُتح المحبس بعد الصيانة وعادت المياه.',
    },
    {
      subject: 'ضعف ضغط المياه',
      description: 'لا تصل المياه إلى خزانات الأسطح إلا في آخر الليل.',
      resolutionNote: 'ضُبط الضغط في الخط المغذي.',
    },
  ],
  'water-quality': [
    {
      subject: 'مياه عكرة من الشبكة',
      description: 'تخرج المياه بلون مائل إلى الصفرة منذ يومين.',
      resolutionNote: 'غُسل الخط، وجاءت نتيجة العينة سليمة.',
    },
  ],
  'waste-sweeping': [
    {
      subject: 'أتربة متراكمة في السكة',
      description: 'لم تُكنس السكة منذ أسابيع، وتراكمت الأتربة والأكياس.',
      resolutionNote: 'كُنست السكة وأُضيفت إلى الجدول الأسبوعي.',
    },
  ],
  'waste-carcass': [
    {
      subject: 'حيوان نافق على الطريق',
      description: 'حيوان نافق على جانب الطريق منذ الأمس، وبدأت رائحته تنتشر.',
      resolutionNote: 'رُفع الحيوان وعُقّم الموقع.',
    },
  ],
  'parks-facilities': [
    {
      subject: 'مقاعد حديقة مكسورة',
      description: 'تكسّرت ألواح المقاعد وبرزت منها المسامير.',
      resolutionNote: 'استُبدلت الألواح وطُليت المقاعد.',
    },
  ],
  'health-strays': [
    {
      subject: 'كلاب ضالة بين المنازل',
      description:
        'تتجمع الكلاب كل صباح، ويخاف الأطفال الخروج إلى حافلة المدرسة.',
      resolutionNote: 'نُقلت الكلاب إلى مركز الإيواء.',
    },
    {
      subject: 'ماعز سائبة تأكل الأشجار',
      description: 'تدخل الماعز الحي كل يوم، وتتلف الأشجار أمام المنازل.',
      resolutionNote: 'حُجزت الماعز وأُنذر مالكها.',
    },
  ],
  'health-smoke': [
    {
      subject: 'دخان من حرق مخلفات',
      description: 'تُحرق مخلفات المزارع كل مساء، ويدخل الدخان إلى المنازل.',
      resolutionNote: 'أُوقف الحرق وأُنذر المسؤول عنه.',
    },
  ],
  'inspection-building': [
    {
      subject: 'بناء ملحق دون ترخيص',
      description: 'يُبنى ملحق ملاصق للسور، ولا توجد لوحة ترخيص في الموقع.',
      resolutionNote: 'أُوقف العمل وحُررت مخالفة.',
    },
    {
      subject: 'موقع بناء دون سياج',
      description: 'الحفر مكشوف بجوار ممر المشاة، وليس حوله أي حاجز.',
      resolutionNote: 'ركّب المقاول سياجًا حول الموقع.',
    },
  ],
  'inspection-noise': [
    {
      subject: 'ضجيج أعمال بناء ليلًا',
      description: 'تعمل المعدات بعد منتصف الليل، ولا يستطيع السكان النوم.',
      resolutionNote: 'أُلزم المقاول بساعات العمل المسموح بها.',
    },
  ],
  'inspection-vehicle': [
    {
      subject: 'سيارة مهملة في المواقف',
      description: 'سيارة دون لوحات يغطيها الغبار، ولم تتحرك منذ أشهر.',
      resolutionNote: 'سُحبت السيارة بعد انتهاء مهلة الإنذار.',
    },
  ],
  'inspection-obstruction': [
    {
      subject: 'بضائع تسد الرصيف',
      description: 'يعرض محل بضائعه على الرصيف كله، فينزل المشاة إلى الشارع.',
      resolutionNote: 'أُزيلت البضائع وأُنذر المحل.',
    },
  ],
};
