export const TR_NOTES = `
=== steps that start with an amount
T Kek
- Malzemeler
I 3 yumurta
I 1 su bardağı şeker
I 2 su bardağı un
- Yapılışı
S 3 yumurtayı şekerle çırpın
S 2 su bardağı unu ekleyin
- İlginizi çekebilir: Islak kek tarifi
S 180 derecede 40 dakika pişirin
=== a message
T Pilav
I 2 bardak pirinç
I 3 bardak su
I tuz
S pirinci yıka
S tereyağında kavur
S 3 bardak suyu ekle
S kısık ateşte 15 dk pişir
=== parts with their own steps
T Revani
- Keki için:
I 3 yumurta
I 1 su bardağı irmik
S Hepsini çırpıp tepsiye döküyoruz.
S Fırın 170 derece, 30 dk

- Şerbeti için:
I 3 su bardağı su
I 2,5 su bardağı şeker
I yarım limon
S 10 dakika kaynatılır, ılıkken keke dökülür.
- Not: bir gece beklerse daha güzel olur.
=== a chat without Turkish letters
- Merhaba kizim
T cacik
I 2 salatalik
I 1 kase yogurt
I 1 dis sarimsak
I kuru nane
S salataliklari rendeliyorsun
S yogurdu sarimsakla ez
S en son ustune nane
- Optum, kolay gelsin
=== steps numbered with a dash
T MERCİMEK KÖFTESİ
- MALZEMELER:
I -1 su bardağı mercimek
I -1,5 su bardağı ince bulgur
I -Aldığı kadar su
- HAZIRLANIŞI:
S 1-Mercimeği haşlayın
S 2-Bulguru ekleyip 20 dakika bekletin
S 3-Yoğurup şekil verin
=== labels without colons, and a bare temperature
T POĞAÇA
I 1 bardak yoğurt
I 1 bardak sıvıyağ
I 1 pk kabartma tozu
I aldığı kadar un
- içine
I peynir
I maydanoz
- üstüne
I yumurta sarısı
I çörekotu
S kulak memesi kıvamında hamur olacak
S 180 de üstü kızarana kadar
=== colloquial verb forms
T teyzemin keki
I 3 yumurta
I 1,5 sb şeker
I 1 sb yoğurt
I yarım sb yağ
I 3 sb un
I k.tozu vanilya
S yumurta şeker beyazlayana kadar çırpılcak
S kalanlar eklenip kalıba
S 170 derece 40 dk kapağı açma
=== number words and passive steps
T Zeytinyağlı fasulye (anneannem)
I Yarım kilo taze fasulye
I Bir baş soğan
I İki domates rendesi
I Bir kesme şeker
I Bolca zeytinyağı
S Soğan öldürülür fasulye konur sararınca domates
S Su koymadan kısıkta 1 saat
=== parts with terse steps
T Trileçe
- keki
I 5 yumurta
I 1 bardak un
S 170 de 30 dk
- sütü
I 3 bardak süt
I 1 kutu krema
S soğuk keke yedir
=== a caption with remarks above and below
T Tahinli kabak
- Arkadaşlar bugün en sevdiğim tatlıyı yapıyoruz!
I 1 kg bal kabağı
I 2 su bardağı şeker
S Kabağı şekerle 40 dakika pişirin.

- Hepinize güzel bir hafta
`
