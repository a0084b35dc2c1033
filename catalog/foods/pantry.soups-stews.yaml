reshteh_noodle: { en: ["reshteh noodles"], tr: ["İran eriştesi"], de: ["Reschteh-Nudeln"], units: [g], synonyms: { en: ["Persian noodles"], tr: ["reşte"] } }
dried_okra: { en: ["dried baby okra"], tr: ["kuru çiçek bamya"], de: ["getrocknete Mini-Okras"], units: [g], synonyms: { en: ["dried okra"], tr: ["kuru bamya"] } }
cracked_corn: { en: ["cracked corn"], tr: ["mısır yarması"], de: ["Maisschrot"], units: [g], synonyms: { tr: ["korkota", "kırık mısır"] } }
cracked_green_spelt: { en: ["cracked green spelt"], tr: ["yeşil dinkel kırması"], de: ["Grünkernschrot"], units: [g] }
