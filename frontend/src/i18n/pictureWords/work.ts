import type { CategoryWords } from './types';

export const work = {
  name: { en: 'Work and school', da: 'Arbejde og skole' },
  pictures: {
    school: { en: ['School', 'college'], da: ['Skole', 'stu, sfo'] },
    lesson: {
      en: ['Lesson', 'teacher, classroom, science', 'lesson, class, course'],
      da: ['Undervisning', 'lærer, dansk, engelsk', 'undervisning, kursus, klasse, lektion'],
    },
    writing: {
      en: ['Writing', 'write, homework, diary, spelling'],
      da: ['Skrive', 'skriv, lektier, dagbog, stavning'],
    },
    maths: { en: ['Maths', 'math, mathematics, sums'], da: ['Matematik', 'regnestykker'] },
    reading: {
      en: ['Reading', 'read, story, storytime, book club, a book, newspaper'],
      da: ['Læsning', 'læs, bog, historie, avis'],
    },
    work: {
      en: ['Work', 'day service, day centre', 'work, workshop, job'],
      da: ['Arbejde', 'dagtilbud, beskæftigelse, praktik', 'arbejde, værksted, job'],
    },
    woodwork: { en: ['Woodwork', 'carpentry, firewood'], da: ['Træværksted', 'sløjd, snedker, brænde'] },
    packing: {
      en: ['Packing', 'parcel, package, delivery, pack boxes', 'packing'],
      da: ['Pakkeri', 'pakkearbejde, montage, hent pakke, levering'],
    },
    computer: { en: ['Computer', 'laptop, pc', 'office'], da: ['Computer', 'pc, edb', 'kontor'] },
  },
} satisfies CategoryWords;
